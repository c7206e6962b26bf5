import { applyChanges } from "../records";
import { buildMaterial, buildSession, buildTables, DELETED } from "../tests";
import { selectLogDay, selectLogDays, type LogDay } from "./log";

const tables = buildTables({
  material: [
    buildMaterial({ name: "TOEIC Word Book" }),
    buildMaterial({ id: "app", name: "シャドーイング" }),
  ],
  studySession: [
    buildSession({
      id: "verbs",
      studyDate: "2027-01-08",
      minutes: 25,
      note: "Office verbs 401–500",
    }),
    buildSession({
      id: "idioms",
      minutes: 30,
      note: "Don’t (ever) say",
      createdAt: "2027-01-09T01:00:00.000Z",
    }),
    buildSession({
      id: "airport",
      materialId: "app",
      minutes: 15,
      note: "Airport verbs",
      createdAt: "2027-01-09T02:00:00.000Z",
    }),
    buildSession({ id: "deleted", studyDate: "2027-01-07", ...DELETED }),
  ],
});

function listSessionIds(days: readonly LogDay[]) {
  return days.flatMap(({ entries }) => entries.map(({ session }) => session.id));
}

describe("selectLogDays", () => {
  it("totals each day, newest first", () => {
    expect(selectLogDays(tables)).toMatchObject([
      { date: "2027-01-09", totalMinutes: 45 },
      { date: "2027-01-08", totalMinutes: 25 },
    ]);
  });

  it("lists a day's last saved session first", () => {
    expect(listSessionIds(selectLogDays(tables))).toEqual(["airport", "idioms", "verbs"]);
  });

  it("limits the days and their totals to one material", () => {
    expect(selectLogDays(tables, "app")).toMatchObject([{ date: "2027-01-09", totalMinutes: 15 }]);
  });
});

describe("searching the log", () => {
  it.each([
    ["ignores case", "AIRPORT", ["airport"]],
    ["ignores the width of Latin letters", "ｔｏｅｉｃ", ["idioms", "verbs"]],
    ["ignores the width of katakana", "ｼｬﾄﾞｰ", ["airport"]],
    ["matches katakana with the hiragana that precedes its conversion", "しゃどー", ["airport"]],
    ["needs every word, in the note or the name", "verbs\u3000book", ["verbs"]],
    ["matches a typographic apostrophe", "don't", ["idioms"]],
    ["matches a typographic dash", "401-500", ["verbs"]],
    ["takes punctuation literally", "(ever", ["idioms"]],
    ["lists everything for a blank query", " ", ["airport", "idioms", "verbs"]],
    ["lists nothing without a match", "grammar", []],
  ])("%s", (_behavior, query, expectedIds) => {
    expect(listSessionIds(selectLogDays(tables, null, query))).toEqual(expectedIds);
  });

  it("combines with the material filter", () => {
    expect(listSessionIds(selectLogDays(tables, "app", "verbs"))).toEqual(["airport"]);
  });

  it("finds a material by the name that it got after an earlier search", () => {
    selectLogDays(tables, null, "podcast");
    const record = buildMaterial({ id: "app", name: "Podcast" });
    const renamed = applyChanges(tables, [{ entity: "material", record }]);

    expect(listSessionIds(selectLogDays(renamed, null, "podcast"))).toEqual(["airport"]);
  });
});

describe("selectLogDay", () => {
  it("returns the sessions of one date", () => {
    expect(selectLogDay(tables, "2027-01-08")?.entries).toMatchObject([
      { session: { id: "verbs" } },
    ]);
  });

  it("returns nothing for a date whose session was deleted", () => {
    expect(selectLogDay(tables, "2027-01-07")).toBeUndefined();
  });
});
