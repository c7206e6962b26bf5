import type { KeyValueStorage } from "@fukuro/core/store";

export class StorageWriteError extends Error {}

export interface MemoryStorage extends KeyValueStorage {
  /** Lets `writeCount` more writes succeed, then throws as a full disk does. `Infinity` undoes it. */
  failAfterWrites(writeCount: number): void;
  getEntries(): Record<string, string>;
}

export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(entries));
  let remainingWriteCount = Infinity;

  function countWrite(key: string): void {
    if (remainingWriteCount === 0) throw new StorageWriteError(`Storage write failed: key=${key}`);
    remainingWriteCount -= 1;
  }

  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      countWrite(key);
      values.set(key, value);
    },
    remove(key) {
      countWrite(key);
      values.delete(key);
    },
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    getEntries: () => Object.fromEntries(values),
  };
}
