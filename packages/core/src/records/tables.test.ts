import { buildCoinEntry, buildSession, buildTables, DELETED } from "../tests";
import {
  applyChanges,
  findLiveRecord,
  findRecord,
  getPartitionKey,
  listLiveRecords,
  listRecords,
  removeRecords,
} from "./tables";

describe("getPartitionKey", () => {
  it.each([
    ["studySession", "3f2a", "3f"],
    ["reviewTask", "3f2a:4", "3f"],
    ["coinEntry", "session:3f2a", "3f"],
    ["coinEntry", "review:3f2a:4", "3f"],
    ["coinEntry", "purchase:cat", "ca"],
    ["material", "3f2a", "all"],
  ] as const)("puts %s %s in partition %s", (entity, id, expected) => {
    expect(getPartitionKey(entity, id)).toBe(expected);
  });
});

describe("applyChanges", () => {
  const tables = buildTables({
    studySession: [
      buildSession({ id: "aa1", minutes: 10 }),
      buildSession({ id: "bb1", minutes: 20 }),
    ],
  });
  const edit = {
    entity: "studySession",
    record: buildSession({ id: "aa1", minutes: 45 }),
  } as const;

  it("replaces the record with the same id", () => {
    const { studySession } = applyChanges(tables, [edit]);

    expect(listRecords(studySession)).toMatchObject([{ minutes: 45 }, { minutes: 20 }]);
  });

  it("keeps the last of two changes to one id", () => {
    const laterEdit = { ...edit, record: { ...edit.record, minutes: 50 } };

    const { studySession } = applyChanges(tables, [edit, laterEdit]);

    expect(studySession.aa).toMatchObject([{ minutes: 50 }]);
  });

  it("leaves the given tables unchanged", () => {
    applyChanges(tables, [edit]);

    expect(tables.studySession.aa).toMatchObject([{ minutes: 10 }]);
  });

  it("keeps the identity of other partitions", () => {
    expect(applyChanges(tables, [edit]).studySession.bb).toBe(tables.studySession.bb);
  });

  it("keeps the identity of other tables", () => {
    expect(applyChanges(tables, [edit]).profile).toBe(tables.profile);
  });

  it("returns the same tables for an empty batch", () => {
    expect(applyChanges(tables, [])).toBe(tables);
  });
});

describe("a tombstone", () => {
  const tables = buildTables({ studySession: [buildSession({ id: "aa1", ...DELETED })] });

  it("is found by findRecord", () => {
    expect(findRecord(tables, "studySession", "aa1")?.id).toBe("aa1");
  });

  it("is not found by findLiveRecord", () => {
    expect(findLiveRecord(tables, "studySession", "aa1")).toBeUndefined();
  });

  it("is not listed by listLiveRecords", () => {
    expect(listLiveRecords(tables.studySession)).toEqual([]);
  });
});

describe("removeRecords", () => {
  it("removes only the given record, and leaves no tombstone", () => {
    const tables = buildTables({
      coinEntry: [buildCoinEntry({ refId: "aa1" }), buildCoinEntry({ refId: "aa2" })],
    });

    const { coinEntry } = removeRecords(tables, [{ entity: "coinEntry", id: "session:aa1" }]);

    expect(listRecords(coinEntry)).toMatchObject([{ id: "session:aa2" }]);
  });
});
