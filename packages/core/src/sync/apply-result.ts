import { applyChanges, findRecord, groupBy, type RecordChange, type Tables } from "../records";
import {
  dequeueRecords,
  getRecordKey,
  includesRecord,
  isQueued,
  removeRejectedRecords,
  type Queue,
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
  const queue = dequeueSettledChanges(state, batch);
  // The server resolves a conflict with a queued record when that record arrives.
  const serverChanges = result.changes.filter((change) => !isQueued(queue, getRecordKey(change)));
  const serverKeys = serverChanges.map(getRecordKey);
  let nextState: StoreState = {
    ...state,
    queue,
    tables: applyChanges(state.tables, serverChanges),
    rejectedRecords: removeRejectedRecords(state.rejectedRecords, serverKeys),
  };

  for (const change of batch) {
    const key = getRecordKey(change);
    const isRejected = result.rejections.some(
      ({ entity, id }) => entity === key.entity && id === key.id,
    );
    if (!isRejected || isQueued(queue, key)) continue;
    nextState = applyRejection(nextState, change, { isReverted: includesRecord(serverKeys, key) });
  }
  return nextState;
}

/**
 * A record that was saved again during the request stays queued. So do its children, because the
 * server may have rejected them as `parent_not_found`. `batch` lists parents first.
 */
function dequeueSettledChanges(state: StoreState, batch: readonly RecordChange[]): Queue {
  let { queue } = state;
  for (const changes of groupBy(batch, ({ entity }) => entity).values()) {
    const settledChanges = changes.filter(
      (change) => isCurrentVersion(state.tables, change) && !isParentQueued(queue, change),
    );
    queue = dequeueRecords(queue, settledChanges.map(getRecordKey));
  }
  return queue;
}

/** Every save advances `updatedAt`, so an equal value means that the record has not changed. */
function isCurrentVersion(tables: Tables, { entity, record }: RecordChange): boolean {
  return findRecord(tables, entity, record.id)?.updatedAt === record.updatedAt;
}

function isParentQueued(queue: Queue, { entity, record }: RecordChange): boolean {
  switch (entity) {
    case "studySession":
      return isQueued(queue, { entity: "material", id: record.materialId });
    case "reviewTask":
      return isQueued(queue, { entity: "studySession", id: record.sessionId });
    default:
      return false;
  }
}
