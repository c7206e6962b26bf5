import { ENTITY_NAMES, listRecords } from "../records";
import type { EntityName, EntityRecord, RecordChange, RecordKey, Tables } from "../records";

/** Lists every record and tombstone of `tables` as a change. */
export function listAllChanges(tables: Tables): RecordChange[] {
  return ENTITY_NAMES.flatMap((entity) => listTableChanges(tables, entity));
}

function listTableChanges<Entity extends EntityName>(
  tables: Tables,
  entity: Entity,
): RecordChange<Entity>[] {
  return listRecords<EntityRecord<Entity>>(tables[entity]).map((record) => ({ entity, record }));
}

export function getRecordKey({ entity, record }: RecordChange): RecordKey {
  return { entity, id: record.id };
}

export function isSameRecord(left: RecordKey, right: RecordKey): boolean {
  return left.entity === right.entity && left.id === right.id;
}

export function includesRecord(keys: readonly RecordKey[], key: RecordKey): boolean {
  return keys.some((candidate) => isSameRecord(candidate, key));
}
