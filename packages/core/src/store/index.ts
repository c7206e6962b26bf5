export type { KeyValueStorage } from "./journaled-storage";
export * from "./notices";
export * from "./queue";
export * from "./record-keys";
export { removeRejectedRecords } from "./rejected-records";
export * from "./selectors";
export * from "./state";
export * from "./store";
export { StoredDataError, type StoredDataErrorCode } from "./stored-value";
