import { buildStudyLog } from "../tests";
import {
  getHeatmapLevel,
  selectMonthHeatmap,
  selectRecentRecordedDayCount,
  selectWeekHeatmap,
} from "./heatmap";

describe("getHeatmapLevel", () => {
  it.each([
    [0, 0],
    [1, 1],
    [14, 1],
    [15, 2],
    [30, 3],
    [59, 3],
    [60, 4],
  ])("shades %i minutes with level %i", (minutes, expected) => {
    expect(getHeatmapLevel(minutes)).toBe(expected);
  });
});

describe("selectWeekHeatmap", () => {
  it("shades the days of the current week, from the first weekday", () => {
    const tables = buildStudyLog({ "2027-01-03": 30, "2027-01-04": 10, "2027-01-09": 60 });

    const { days } = selectWeekHeatmap(tables, "2027-01-09", 1);

    expect(days.map(({ level }) => level)).toEqual([1, 0, 0, 0, 0, 4, 0]);
  });
});

describe("selectMonthHeatmap", () => {
  it("totals the days of that month only", () => {
    const tables = buildStudyLog({
      "2026-11-30": 5,
      "2026-12-01": 10,
      "2026-12-31": 20,
      "2027-01-01": 40,
    });

    expect(selectMonthHeatmap(tables, "2026-12")).toMatchObject({
      recordedDayCount: 2,
      totalMinutes: 30,
    });
  });
});

describe("selectRecentRecordedDayCount", () => {
  it("counts within the 30 days that end today", () => {
    const tables = buildStudyLog({ "2026-12-31": 30, "2027-01-01": 30, "2027-01-30": 30 });

    expect(selectRecentRecordedDayCount(tables, "2027-01-30")).toBe(2);
  });
});
