import { groupBy } from "./collections";
import type {
  EntityName,
  EntityRecord,
  Partition,
  RecordChange,
  RecordKey,
  RecordMetadata,
  Table,
  Tables,
} from "./types";

/** Parents precede their children, which is the order in which the server accepts them. */
export const ENTITY_NAMES = [
  "preferences",
  "profile",
  "material",
  "studySession",
  "reviewTask",
  "scoreRecord",
  "coinEntry",
  "ownedItem",
] as const satisfies readonly EntityName[];

const PARTITION_KEY_LENGTH = 2;
const SINGLE_PARTITION_KEY = "all";

/**
 * The large tables are split by the start of the session's UUID, so that a save rewrites one of
 * 256 partitions in each. The small tables have one partition.
 */
export function getPartitionKey(entity: EntityName, id: string): string {
  switch (entity) {
    case "studySession":
    case "reviewTask":
      return id.slice(0, PARTITION_KEY_LENGTH);
    case "coinEntry": {
      const refId = id.slice(id.indexOf(":") + 1);
      return refId.slice(0, PARTITION_KEY_LENGTH);
    }
    default:
      return SINGLE_PARTITION_KEY;
  }
}

export function isLive(record: RecordMetadata): boolean {
  return record.deletedAt === null;
}

/** Finds a live record or a tombstone. */
export function findRecord<Entity extends EntityName>(
  tables: Pick<Tables, NoInfer<Entity>>,
  entity: Entity,
  id: string,
): EntityRecord<Entity> | undefined {
  const table: Tables[Entity] = tables[entity];
  return table[getPartitionKey(entity, id)]?.find((record) => record.id === id);
}

export function findLiveRecord<Entity extends EntityName>(
  tables: Pick<Tables, NoInfer<Entity>>,
  entity: Entity,
  id: string,
): EntityRecord<Entity> | undefined {
  const record = findRecord(tables, entity, id);
  return record && isLive(record) ? record : undefined;
}

/** Lists live records and tombstones, in no defined order. */
export function listRecords<Row>(table: Table<Row>): Row[] {
  return new Array<Row>().concat(...Object.values(table));
}

export function listLiveRecords<Row extends RecordMetadata>(table: Table<Row>): Row[] {
  return listRecords(table).filter(isLive);
}

/**
 * Inserts or replaces each record; the last change to an id wins. Tables and partitions without
 * a change keep their identity, on which selectors and storage rely.
 */
export function applyChanges(tables: Tables, changes: readonly RecordChange[]): Tables {
  const upserts = changes.map(({ entity, record }) => ({ entity, id: record.id, record }));
  return updatePartitions(tables, upserts, (recordsById, { id, record }) => {
    recordsById.set(id, record);
  });
}

/** Removes records without leaving tombstones, as if they had never been written. */
export function removeRecords(tables: Tables, keys: readonly RecordKey[]): Tables {
  return updatePartitions(tables, keys, (recordsById, { id }) => {
    recordsById.delete(id);
  });
}

/** Copies each affected partition once, which keeps a batch of any size linear. */
function updatePartitions<Update extends RecordKey>(
  tables: Tables,
  updates: readonly Update[],
  applyUpdate: (recordsById: Map<string, EntityRecord>, update: Update) => void,
): Tables {
  let updatedTables = tables;
  for (const [entity, tableUpdates] of groupBy(updates, (update) => update.entity)) {
    const table: Record<string, Partition<EntityRecord>> = { ...tables[entity] };
    const updatesByPartition = groupBy(tableUpdates, ({ id }) => getPartitionKey(entity, id));
    for (const [partitionKey, partitionUpdates] of updatesByPartition) {
      const recordsById = new Map(table[partitionKey]?.map((record) => [record.id, record]));
      for (const update of partitionUpdates) applyUpdate(recordsById, update);
      table[partitionKey] = [...recordsById.values()];
    }
    updatedTables = { ...updatedTables, [entity]: table };
  }
  return updatedTables;
}
