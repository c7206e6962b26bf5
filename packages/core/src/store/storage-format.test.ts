import formatVersion1 from "./tests/format-version-1.json";
import { createMemoryStorage } from "../../../../dev/fakes/memory-storage";
import { createTestDevice } from "../client/tests/test-device";

/** The fixture's storage with some values replaced, or removed if they are `undefined`. */
function createStorage(overrides: Record<string, string | undefined> = {}) {
  return createMemoryStorage(
    JSON.parse(JSON.stringify({ ...formatVersion1.storage, ...overrides })),
  );
}

describe("data in format version 1", () => {
  test("opens whole, with the save that was still in its journal", () => {
    const { store } = createTestDevice({ storage: createStorage() });

    expect(store.getState()).toEqual(formatVersion1.expectedState);
  });

  test.each(["account", "deviceState"] as const)("gives every field of %s a value", (name) => {
    const expectedFields = Object.keys(createTestDevice().store.getState()[name]);

    const { store } = createTestDevice({ storage: createStorage() });

    expect(Object.keys(store.getState()[name]).sort()).toEqual(expectedFields.sort());
  });

  test("opens on a full disk", () => {
    const storage = createStorage();
    storage.failAfterWrites(0);

    const { store } = createTestDevice({ storage });

    expect(store.getState()).toEqual(formatVersion1.expectedState);
  });
});

test.each([
  ["a newer format version", { formatVersion: "2" }, "newer_format"],
  [
    "a newer release's unfinished migration",
    { journal: '[["formatVersion","2"]]' },
    "newer_format",
  ],
  ["a missing format version", { formatVersion: undefined }, "unreadable"],
  ["a truncated partition", { "tables/material/all": '[{"id":' }, "unreadable"],
  ["a partition that is not an array", { "tables/material/all": "{}" }, "unreadable"],
  ["a truncated queue", { "queue/profile/all": '["m' }, "unreadable"],
  ["a truncated journal", { journal: '[["account",' }, "unreadable"],
  ["a missing account", { account: undefined }, "unreadable"],
  ["missing preferences", { "tables/preferences/all": undefined }, "unreadable"],
])("data with %s is refused and left untouched", (_name, overrides, code) => {
  const storage = createStorage(overrides);
  const entriesBefore = storage.getEntries();

  expect(() => createTestDevice({ storage })).toThrow(
    expect.objectContaining({ name: "StoredDataError", code }),
  );

  expect(storage.getEntries()).toEqual(entriesBefore);
});
