import { enqueueRecords, getRecordKey, listAllChanges, type StoreState } from "../store";

/** Queues every record and tombstone, for a server that may lack any of them. */
export function enqueueAllRecords(state: StoreState): StoreState {
  return {
    ...state,
    queue: enqueueRecords(state.queue, listAllChanges(state.tables).map(getRecordKey)),
    rejectedRecords: [],
    account: { ...state.account, cursor: null },
  };
}

/**
 * Assigns the records to the account `userId`. Those that only another account has are queued at
 * once, so that the backup status never counts them as safe.
 */
export function assignRecordsToAccount(state: StoreState, userId: string): StoreState {
  const hasSyncedWithOtherAccount =
    state.account.cursor !== null && state.account.userId !== userId;
  const nextState = hasSyncedWithOtherAccount ? enqueueAllRecords(state) : state;
  return { ...nextState, account: { ...nextState.account, userId } };
}
