import { listDates } from "../dates";
import { buildMaterial, buildSession, buildStudyLog, buildTables, TODAY } from "../tests";
import { selectDefaultTrendUnit, selectStudyTrend } from "./trend";

const MONDAY = 1;

describe("the trend's buckets", () => {
  it.each([
    ["day", 7, "2027-01-03", "2027-01-09"],
    ["week", 8, "2026-11-16", "2027-01-10"],
    ["month", 6, "2026-08-01", "2027-01-31"],
  ] as const)("by %s are %i, from %s to %s", (unit, bucketCount, startDate, endDate) => {
    const { buckets } = selectStudyTrend(buildTables(), unit, TODAY, MONDAY);

    expect(buckets).toHaveLength(bucketCount);
    expect([buckets[0]?.startDate, buckets.at(-1)?.endDate]).toEqual([startDate, endDate]);
  });

  it("stack minutes by material type", () => {
    const tables = buildTables({
      material: [
        buildMaterial({ type: "textbook" }),
        buildMaterial({ id: "talks", type: "video" }),
      ],
      studySession: [
        buildSession({ studyDate: "2027-01-03", minutes: 5 }),
        buildSession({ studyDate: "2027-01-04", minutes: 30 }),
        buildSession({ studyDate: "2027-01-09", minutes: 20, materialId: "talks" }),
      ],
    });

    const { buckets } = selectStudyTrend(tables, "week", TODAY, MONDAY);

    expect(buckets.at(-1)).toMatchObject({
      totalMinutes: 50,
      minutesByType: { textbook: 30, video: 20, app: 0 },
    });
  });
});

describe("the trend's material types", () => {
  it("omit a type that has no minutes in the period", () => {
    const tables = buildTables({
      material: [
        buildMaterial({ type: "textbook" }),
        buildMaterial({ id: "talks", type: "video" }),
      ],
      studySession: [
        buildSession({ studyDate: "2026-01-01" }),
        buildSession({ materialId: "talks" }),
      ],
    });

    expect(selectStudyTrend(tables, "week", TODAY, MONDAY).materialTypes).toEqual(["video"]);
  });
});

describe("the trend's average", () => {
  it("counts days without a session", () => {
    const tables = buildStudyLog({ "2026-12-01": 30, "2027-01-09": 70 });

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).averageMinutes).toBe(10);
  });

  it("leaves out the weeks before the first session", () => {
    const tables = buildStudyLog({ "2027-01-01": 60, "2027-01-08": 120 });

    expect(selectStudyTrend(tables, "week", TODAY, MONDAY).averageMinutes).toBe(90);
  });

  it("is 0 without a session", () => {
    expect(selectStudyTrend(buildTables(), "week", TODAY, MONDAY).averageMinutes).toBe(0);
  });
});

describe("the trend's change", () => {
  it("compares the period with the one before", () => {
    const tables = buildStudyLog({ "2026-12-26": 600, "2027-01-02": 100, [TODAY]: 118 });

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).changeRatio).toBeCloseTo(0.18);
  });

  it("is null when the period before has no session", () => {
    const tables = buildStudyLog({ "2027-01-09": 30 });

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).changeRatio).toBeNull();
  });

  it("is null when the period before holds less than a week of the log", () => {
    const tables = buildStudyLog({ "2027-01-02": 30, "2027-01-04": 30, "2027-01-09": 30 });

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).changeRatio).toBeNull();
  });

  it("is 0 for a steady habit before today's session", () => {
    const dates = listDates({ startDate: "2026-12-01", endDate: "2027-01-08" });
    const tables = buildStudyLog(Object.fromEntries(dates.map((date) => [date, 30])));

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).changeRatio).toBe(0);
  });

  it("is 0 for a weekly habit on a day without a session", () => {
    const tables = buildStudyLog({ "2026-12-22": 60, "2026-12-29": 60, "2027-01-05": 60 });

    expect(selectStudyTrend(tables, "day", TODAY, MONDAY).changeRatio).toBe(0);
  });

  it("is 0 for a steady habit, although neither period is complete", () => {
    const dates = listDates({ startDate: "2026-07-20", endDate: TODAY });
    const tables = buildStudyLog(Object.fromEntries(dates.map((date) => [date, 30])));

    expect(selectStudyTrend(tables, "month", TODAY, MONDAY).changeRatio).toBe(0);
  });
});

describe("the trend's default unit", () => {
  it.each([
    ["day", "2027-01-03"],
    ["week", "2027-01-02"],
  ])("is %s for a log that starts on %s", (expectedUnit, firstStudyDate) => {
    const tables = buildStudyLog({ [firstStudyDate]: 30 });

    expect(selectDefaultTrendUnit(tables, TODAY)).toBe(expectedUnit);
  });
});
