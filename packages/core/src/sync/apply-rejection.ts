import { isLive, removeRecords, type CoinEntry, type RecordChange } from "../records";
import { addNotice, getRecordKey, type StoreState } from "../store";

/**
 * Returns the state after the server has rejected `change`. `isReverted` says that the server
 * holds a version of the record, which has already replaced the rejected one in `state`.
 */
export function applyRejection(
  state: StoreState,
  change: RecordChange,
  { isReverted }: { isReverted: boolean },
): StoreState {
  const { entity } = change;
  // A task fails with its session, which has the notice, and a title is never taken back.
  if (entity === "reviewTask" || entity === "ownedItem") return state;
  if (entity === "coinEntry") return isReverted ? state : removeCoinEntry(state, change.record);
  if (isReverted) return addNotice(state, { type: "changeRejected", entity, outcome: "reverted" });
  // The server never had this deleted record, so the two copies agree.
  if (!isLive(change.record)) return state;

  return addNotice(
    { ...state, rejectedRecords: [...state.rejectedRecords, getRecordKey(change)] },
    { type: "changeRejected", entity, outcome: "notBackedUp" },
  );
}

function removeCoinEntry(state: StoreState, { id, reason, refId }: CoinEntry): StoreState {
  const tables = removeRecords(state.tables, [{ entity: "coinEntry", id }]);
  return reason === "purchase"
    ? addNotice({ ...state, tables }, { type: "purchaseRefused", avatarId: refId })
    : { ...state, tables };
}
