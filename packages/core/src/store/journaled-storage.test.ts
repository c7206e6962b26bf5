import { createJournaledStorage, type JournaledStorage } from "./journaled-storage";
import { createMemoryStorage } from "../../../../dev/fakes/memory-storage";

const BATCH = [
  ["changed", "new"],
  ["added", "new"],
  ["removed", null],
] as const;

function createStorage() {
  return createMemoryStorage({ changed: "old", removed: "old" });
}

function readEntries(storage: JournaledStorage) {
  return Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
}

test("a batch sets and removes its keys and leaves no journal", () => {
  const storage = createStorage();

  createJournaledStorage(storage).writeBatch(BATCH);

  expect(storage.getEntries()).toEqual({ changed: "new", added: "new" });
});

test("a batch throws and changes nothing if the journal cannot be written", () => {
  const storage = createStorage();
  const journaledStorage = createJournaledStorage(storage);
  storage.failAfterWrites(0);

  expect(() => journaledStorage.writeBatch(BATCH)).toThrow("Storage write failed: key=journal");

  expect(readEntries(journaledStorage)).toEqual({ changed: "old", removed: "old" });
});

test.each([1, 2, 3, 4])("a batch interrupted after write %i is completed by a replay", (count) => {
  const storage = createStorage();
  storage.failAfterWrites(count);
  createJournaledStorage(storage).writeBatch(BATCH);
  storage.failAfterWrites(Infinity);

  createJournaledStorage(storage).replayJournal();

  expect(storage.getEntries()).toEqual({ changed: "new", added: "new" });
});

test("an interrupted batch is read whole while the disk is still full", () => {
  const storage = createStorage();
  storage.failAfterWrites(1);
  createJournaledStorage(storage).writeBatch(BATCH);

  const reopened = createJournaledStorage(storage);

  expect(readEntries(reopened)).toEqual({ changed: "new", added: "new" });
});

test("the next batch carries the writes of an interrupted one", () => {
  const storage = createStorage();
  const journaledStorage = createJournaledStorage(storage);
  storage.failAfterWrites(1);
  journaledStorage.writeBatch(BATCH);
  storage.failAfterWrites(Infinity);

  journaledStorage.writeBatch([["added", "newer"]]);

  expect(storage.getEntries()).toEqual({ changed: "new", added: "newer" });
});
