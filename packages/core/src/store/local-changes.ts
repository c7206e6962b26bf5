import { unlockTitles, type ActionContext } from "../actions";
import { applyChanges, type RecordChange } from "../records";
import { enqueueRecords } from "./queue";
import { getRecordKey, includesRecord } from "./record-keys";
import { listDescendants, removeRejectedRecords } from "./rejected-records";
import type { StoreState } from "./state";

/** Stores and queues changes that were made on this device. */
export function applyLocalChanges(state: StoreState, changes: readonly RecordChange[]): StoreState {
  const tables = applyChanges(state.tables, changes);
  const changedKeys = changes.map(getRecordKey);
  const resavedKeys = state.rejectedRecords.filter((key) => includesRecord(changedKeys, key));
  const keys = [...changedKeys, ...listDescendants(tables, resavedKeys)];
  return {
    ...state,
    tables,
    queue: enqueueRecords(state.queue, keys),
    rejectedRecords: removeRejectedRecords(state.rejectedRecords, keys),
  };
}

/** Awards each title whose rule has become true, and lists it for its celebration. */
export function applyTitleUnlocks(state: StoreState, context: ActionContext): StoreState {
  const { changes, result } = unlockTitles(state.tables, undefined, context);
  if (changes.length === 0) return state;

  const uncelebratedTitleIds = [...state.deviceState.uncelebratedTitleIds, ...result.titleIds];
  return {
    ...applyLocalChanges(state, changes),
    deviceState: { ...state.deviceState, uncelebratedTitleIds },
  };
}
