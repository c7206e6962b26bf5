import { ENTITY_NAMES, type Change, type RecordChange } from "../records";

// TypeScript cannot follow `entity` and its data through a spread, hence the two assertions.

export function encodeChange({ entity, record }: RecordChange): Change {
  const { id, updatedAt, deletedAt, ...data } = record;
  return { entity, id, op: deletedAt === null ? "upsert" : "delete", data, updatedAt } as Change;
}

export function decodeChange({ entity, id, op, data, updatedAt }: Change): RecordChange {
  const deletedAt = op === "delete" ? updatedAt : null;
  return { entity, record: { ...data, id, updatedAt, deletedAt } } as RecordChange;
}

/** A newer server may send entities that this release has no table for. */
export function isKnownEntity({ entity }: Change): boolean {
  return ENTITY_NAMES.includes(entity);
}
