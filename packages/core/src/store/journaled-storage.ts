import { parseStoredValue } from "./stored-value";

export const JOURNAL_KEY = "journal";

/** The part of react-native-mmkv that the store uses. Each call is atomic on its own. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** A key with its new value, or with `null` to remove the key. */
export type StorageWrite = readonly [key: string, value: string | null];

export interface JournaledStorage extends Pick<KeyValueStorage, "getString" | "getAllKeys"> {
  /** Stores all of `writes`, or throws and stores none. */
  writeBatch(writes: readonly StorageWrite[]): void;
  /** Copies the journal's writes to their own keys, then removes the journal. */
  replayJournal(): void;
}

/**
 * Adds multi-key transactions to `storage`. A batch is committed as soon as the journal key holds
 * it: reads see the journal first, so it makes no difference how far the replay got.
 */
export function createJournaledStorage(storage: KeyValueStorage): JournaledStorage {
  let journal = new Map(readJournal(storage));

  function getString(key: string): string | undefined {
    return journal.has(key) ? (journal.get(key) ?? undefined) : storage.getString(key);
  }

  function getAllKeys(): string[] {
    const keys = new Set([...storage.getAllKeys(), ...journal.keys()]);
    return [...keys].filter((key) => key !== JOURNAL_KEY && journal.get(key) !== null);
  }

  function writeBatch(writes: readonly StorageWrite[]): void {
    if (writes.length === 0) return;
    const nextJournal = new Map([...journal, ...writes]);
    storage.set(JOURNAL_KEY, JSON.stringify([...nextJournal]));
    journal = nextJournal;
    replayJournal();
  }

  function replayJournal(): void {
    if (journal.size === 0) return;
    try {
      for (const [key, value] of journal) {
        if (value === null) storage.remove(key);
        else storage.set(key, value);
      }
      storage.remove(JOURNAL_KEY);
      journal.clear();
    } catch {
      // The batch is committed, so throwing would make the user save it a second time. Its writes
      // stay in the journal, and the next batch or launch replays them.
    }
  }

  return { getString, getAllKeys, writeBatch, replayJournal };
}

function readJournal(storage: KeyValueStorage): StorageWrite[] {
  const text = storage.getString(JOURNAL_KEY);
  return text === undefined ? [] : parseStoredValue(JOURNAL_KEY, text, isWriteList);
}

function isWriteList(value: unknown): boolean {
  return Array.isArray(value) && value.every((write) => Array.isArray(write) && write.length === 2);
}
