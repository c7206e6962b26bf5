import { listRecords, type EntityName, type RecordKey, type Tables } from "../records";
import { includesRecord } from "./record-keys";

/** Removes `keys` from `rejectedRecords`, which keeps its identity if it holds none of them. */
export function removeRejectedRecords(
  rejectedRecords: readonly RecordKey[],
  keys: readonly RecordKey[],
): readonly RecordKey[] {
  const remaining = rejectedRecords.filter((rejected) => !includesRecord(keys, rejected));
  return remaining.length === rejectedRecords.length ? rejectedRecords : remaining;
}

/**
 * Lists the sessions and review tasks below `parents`. The server rejects them along with their
 * parent, so they are queued again whenever a rejected parent is.
 */
export function listDescendants(tables: Tables, parents: readonly RecordKey[]): RecordKey[] {
  // Almost every call ends here, without the two table scans.
  if (parents.length === 0) return [];

  const materialIds = collectIds(parents, "material");
  const sessions = listRecords(tables.studySession)
    .filter((session) => materialIds.has(session.materialId))
    .map(({ id }): RecordKey => ({ entity: "studySession", id }));
  const sessionIds = collectIds([...parents, ...sessions], "studySession");
  const tasks = listRecords(tables.reviewTask)
    .filter((task) => sessionIds.has(task.sessionId))
    .map(({ id }): RecordKey => ({ entity: "reviewTask", id }));
  return [...sessions, ...tasks];
}

function collectIds(keys: readonly RecordKey[], entity: EntityName): Set<string> {
  return new Set(keys.filter((key) => key.entity === entity).map((key) => key.id));
}
