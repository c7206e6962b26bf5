import { getLocalDate } from "../dates";
import { listLiveRecords, listRecords } from "../records";
import { selectDueReviews } from "../reviews";
import { selectCoinBalance } from "../rewards";
import { selectMinutesOnDate } from "../sessions";
import {
  buildCoinEntry,
  buildMaterial,
  buildSession,
  buildSessionInput,
  buildStudyLog,
  buildTables,
  DELETED,
  MATERIAL_ID,
  runAction,
  TODAY,
} from "../tests";
import { deleteSession, saveSession } from "./sessions";

const material = [buildMaterial()];
const emptyLog = buildTables({ material });
const oneSessionLog = buildTables({
  material,
  studySession: [
    buildSession({ id: "s1", minutes: 20, note: "Private", createdAt: "2027-01-09T00:00:00.000Z" }),
  ],
  coinEntry: [buildCoinEntry({ refId: "s1" })],
});

describe("saving a new session", () => {
  it("stores its fields", () => {
    const input = buildSessionInput({ minutes: 45, note: "Unit 3" });

    const { tables } = runAction(emptyLog, saveSession, input, { generateId: () => "s1" });

    expect(listRecords(tables.studySession)).toEqual([
      {
        id: "s1",
        materialId: MATERIAL_ID,
        studyDate: "2027-01-09",
        minutes: 45,
        note: "Unit 3",
        scheduleReviews: true,
        createdAt: "2027-01-09T03:00:00.000Z",
        updatedAt: "2027-01-09T03:00:00.000Z",
        deletedAt: null,
      },
    ]);
  });

  it("earns 10 coins", () => {
    const { tables, result } = runAction(emptyLog, saveSession, buildSessionInput());

    expect(result).toMatchObject({ coinsEarned: 10, isCoinCapApplied: false });
    expect(selectCoinBalance(tables)).toBe(10);
  });

  it("dates the reward of a backdated session today", () => {
    const input = buildSessionInput({ studyDate: "2027-01-02" });

    const { tables } = runAction(emptyLog, saveSession, input, { generateId: () => "s1" });

    expect(listRecords(tables.coinEntry)).toMatchObject([
      { id: "session:s1", earnedOn: "2027-01-09" },
    ]);
  });

  it("creates its new material in the same commit", () => {
    const input = buildSessionInput({ material: { name: "Shadowing", type: "app" } });

    const { tables, result } = runAction(buildTables(), saveSession, input);

    expect(listRecords(tables.material)).toMatchObject([
      { id: result.session.materialId, name: "Shadowing", type: "app" },
    ]);
  });

  it.each([
    ["2027-01-09", "2027-01-10"],
    ["2027-01-06", "2027-01-09"],
    ["2026-12-01", null],
  ])("studied on %s names %s as the next review date", (studyDate, expected) => {
    const { result } = runAction(emptyLog, saveSession, buildSessionInput({ studyDate }));

    expect(result.nextReviewDate).toBe(expected);
  });

  it("reports the first session ever", () => {
    expect(runAction(emptyLog, saveSession, buildSessionInput()).result.isFirstSession).toBe(true);
  });

  it("reports no first session after an earlier one was deleted", () => {
    const before = buildTables({ material, studySession: [buildSession(DELETED)] });

    expect(runAction(before, saveSession, buildSessionInput()).result.isFirstSession).toBe(false);
  });

  it("at 23:50 leaves 0 minutes and one due review at 00:01", () => {
    const now = Date.parse("2027-01-09T23:50:00+09:00");
    const nextDate = getLocalDate(Date.parse("2027-01-10T00:01:00+09:00"), "Asia/Tokyo");

    const { tables } = runAction(emptyLog, saveSession, buildSessionInput(), { now });

    expect(selectMinutesOnDate(tables, nextDate)).toBe(0);
    expect(selectDueReviews(tables, nextDate).dueToday).toHaveLength(1);
  });
});

describe("after five rewarded sessions in a day", () => {
  const ids = ["s1", "s2", "s3", "s4", "s5"];
  const cappedLog = buildTables({
    material,
    studySession: ids.map((id) => buildSession({ id })),
    coinEntry: ids.map((refId) => buildCoinEntry({ refId })),
  });

  it("the sixth is saved without coins", () => {
    const { tables, result } = runAction(cappedLog, saveSession, buildSessionInput());

    expect(result).toMatchObject({ coinsEarned: 0, isCoinCapApplied: true });
    expect(listLiveRecords(tables.studySession)).toHaveLength(6);
    expect(selectCoinBalance(tables)).toBe(50);
  });

  it("a backdated session earns nothing", () => {
    const input = buildSessionInput({ studyDate: "2027-01-02" });

    expect(runAction(cappedLog, saveSession, input).result.coinsEarned).toBe(0);
  });

  it("deleting a session frees no reward", () => {
    const { tables } = runAction(cappedLog, deleteSession, { id: "s1" });

    expect(runAction(tables, saveSession, buildSessionInput()).result.coinsEarned).toBe(0);
  });
});

describe("editing a session", () => {
  const edit = { ...buildSessionInput({ minutes: 25 }), id: "s1" };

  it("replaces its fields and keeps its createdAt", () => {
    const { tables } = runAction(oneSessionLog, saveSession, edit);

    expect(listRecords(tables.studySession)).toMatchObject([
      { minutes: 25, createdAt: "2027-01-09T00:00:00.000Z" },
    ]);
  });

  it("earns nothing, and reports no coin cap", () => {
    const { result } = runAction(oneSessionLog, saveSession, edit);

    expect(result).toMatchObject({ coinsEarned: 0, isCoinCapApplied: false });
  });

  it("restores it if it was deleted while the form was open", () => {
    const before = buildTables({
      material,
      studySession: [buildSession({ id: "s1", ...DELETED })],
    });

    const { tables } = runAction(before, saveSession, edit);

    expect(listLiveRecords(tables.studySession)).toMatchObject([{ id: "s1", minutes: 25 }]);
  });
});

describe("crossing a daily goal of 30 minutes", () => {
  it.each([
    [20, 9, false],
    [20, 10, true],
    [30, 10, false],
  ])("from %i minutes by adding %i is %s", (minutesBefore, minutes, expected) => {
    const before = buildStudyLog({ [TODAY]: minutesBefore });

    const { result } = runAction(before, saveSession, buildSessionInput({ minutes }));

    expect(result.hasCrossedDailyGoal).toBe(expected);
  });

  it.each([
    [25, false],
    [30, true],
  ])("by editing 20 minutes to %i is %s", (minutes, expected) => {
    const edit = { ...buildSessionInput({ minutes }), id: "s1" };

    expect(runAction(oneSessionLog, saveSession, edit).result.hasCrossedDailyGoal).toBe(expected);
  });

  it("does not happen through a backdated session", () => {
    const input = buildSessionInput({ studyDate: "2027-01-08", minutes: 60 });

    expect(runAction(emptyLog, saveSession, input).result.hasCrossedDailyGoal).toBe(false);
  });
});

describe("deleteSession", () => {
  it("leaves a tombstone without the note", () => {
    const { tables } = runAction(oneSessionLog, deleteSession, { id: "s1" });

    expect(listRecords(tables.studySession)).toMatchObject([
      { note: "", deletedAt: "2027-01-09T03:00:00.000Z" },
    ]);
  });

  it("takes no coins back", () => {
    const { tables } = runAction(oneSessionLog, deleteSession, { id: "s1" });

    expect(selectCoinBalance(tables)).toBe(10);
  });

  it("does nothing the second time", () => {
    const { tables } = runAction(oneSessionLog, deleteSession, { id: "s1" });

    expect(runAction(tables, deleteSession, { id: "s1" }).changes).toEqual([]);
  });
});
