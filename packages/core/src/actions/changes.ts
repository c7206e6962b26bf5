import { findRecord } from "../records";
import type { EntityData, EntityName, RecordChange, Tables } from "../records";

type Draft<Entity extends EntityName> = EntityData<Entity> & { readonly id: string };

/**
 * The change that stores `draft` as a live record. Its `updatedAt` passes that of the version it
 * replaces, so an edit beats that version even when this device's clock is behind.
 */
export function createUpsert<Entity extends EntityName>(
  tables: Tables,
  entity: Entity,
  draft: Draft<Entity>,
  now: number,
): RecordChange<Entity> {
  const previous = findRecord(tables, entity, draft.id);
  const updatedAtMs = previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now;
  const updatedAt = new Date(updatedAtMs).toISOString();
  return { entity, record: { ...draft, updatedAt, deletedAt: null } };
}

/** The change that stores `draft` as a deleted record. */
export function createTombstone<Entity extends EntityName>(
  tables: Tables,
  entity: Entity,
  draft: Draft<Entity>,
  now: number,
): RecordChange<Entity> {
  const { record } = createUpsert(tables, entity, draft, now);
  return { entity, record: { ...record, deletedAt: record.updatedAt } };
}
