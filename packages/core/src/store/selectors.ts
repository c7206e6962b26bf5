import { sumBy, type RecordKey } from "../records";
import { includesRecord } from "./record-keys";
import type { StoreState } from "./state";

export function selectPendingChangeCount({ queue }: StoreState): number {
  const partitions = Object.values(queue).flatMap((table) => Object.values(table));
  return sumBy(partitions, (ids) => ids.length);
}

export function selectIsNotBackedUp({ rejectedRecords }: StoreState, key: RecordKey): boolean {
  return includesRecord(rejectedRecords, key);
}
