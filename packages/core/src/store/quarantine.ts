import { JOURNAL_KEY, type KeyValueStorage, type StorageWrite } from "./journaled-storage";

/** Holds every key and value of a storage that could not be opened, as one JSON object. */
export const QUARANTINE_KEY = "quarantine";

/**
 * Moves all stored values under `QUARANTINE_KEY`, so that the store opens empty. The credentials
 * are not in `storage`, so the next sync downloads the account's records.
 */
export function quarantineStoredData(storage: KeyValueStorage): void {
  const keys = storage.getAllKeys();
  const entries = Object.fromEntries(keys.map((key) => [key, storage.getString(key)]));
  const writes: StorageWrite[] = [
    ...keys.filter((key) => key !== JOURNAL_KEY).map((key): StorageWrite => [key, null]),
    [QUARANTINE_KEY, JSON.stringify(entries)],
  ];
  // The journal may be the unreadable value, so this replaces it without reading it.
  storage.set(JOURNAL_KEY, JSON.stringify(writes));
}
