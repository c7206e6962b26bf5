import { applyChanges, findRecord, type RecordChange, type Tables } from "../records";
import {
  dequeueRecords,
  enqueueRecords,
  getRecordKey,
  includesRecord,
  isQueued,
  listDescendants,
  removeRejectedRecords,
  type StoreState,
} from "../store";
import { applyRejection } from "./apply-rejection";
import type { SyncResult } from "./fetch-pages";

/** Returns the state after the server has answered `batch` with `result`. */
export function applySyncResult(
  state: StoreState,
  batch: readonly RecordChange[],
  result: Pick<SyncResult, "changes" | "rejections">,
): StoreState {
  const rejectedChanges = batch.filter(({ entity, record }) =>
    result.rejections.some(
      (rejection) => rejection.entity === entity && rejection.id === record.id,
    ),
  );
  // A record that was saved again during the request stays queued. If its earlier version was
  // rejected, then so were its children, which therefore go again too.
  const settledChanges = batch.filter((change) => isCurrentVersion(state.tables, change));
  const resavedChanges = rejectedChanges.filter((change) => !settledChanges.includes(change));
  const settledKeys = settledChanges.map(getRecordKey);
  const queue = enqueueRecords(
    dequeueRecords(state.queue, settledKeys),
    listDescendants(state.tables, resavedChanges.map(getRecordKey)),
  );

  // The server resolves a conflict with a queued record when that record arrives.
  const serverChanges = result.changes.filter((change) => !isQueued(queue, getRecordKey(change)));
  const serverKeys = serverChanges.map(getRecordKey);
  let nextState: StoreState = {
    ...state,
    queue,
    tables: applyChanges(state.tables, serverChanges),
    rejectedRecords: removeRejectedRecords(state.rejectedRecords, settledKeys.concat(serverKeys)),
  };

  for (const change of rejectedChanges) {
    const key = getRecordKey(change);
    if (isQueued(queue, key)) continue;
    nextState = applyRejection(nextState, change, { isReverted: includesRecord(serverKeys, key) });
  }
  return nextState;
}

/** Every save advances `updatedAt`, so an equal value means that the record has not changed. */
function isCurrentVersion(tables: Tables, { entity, record }: RecordChange): boolean {
  return findRecord(tables, entity, record.id)?.updatedAt === record.updatedAt;
}
