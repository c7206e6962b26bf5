export { createStateAfterDeletion, runAuthenticated } from "./authentication";
export { createCredentialStore, type TokenStore } from "./credential-store";
export { fetchPages } from "./fetch-pages";
export { assignRecordsToAccount } from "./full-upload";
export type { OpenSocket, Socket } from "./live-socket";
export { selectBatch } from "./select-batch";
export * from "./sync-engine";
export { syncRecords } from "./sync-records";
export { decodeChange, encodeChange } from "./wire-format";
