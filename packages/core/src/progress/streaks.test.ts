import fc from "fast-check";

import { addDays } from "../dates";
import { buildSession, buildTables, TODAY } from "../tests";
import { selectBestStreak, selectCurrentStreak, selectStudyGapCount } from "./streaks";
import { PROPERTY_OPTIONS } from "../tests/properties";

function buildLog(dates: string[]) {
  return buildTables({ studySession: dates.map((studyDate) => buildSession({ studyDate })) });
}

describe("selectCurrentStreak", () => {
  const tables = buildLog(["2027-01-06", "2027-01-07", "2027-01-08"]);

  it("counts back from yesterday while today has no session", () => {
    expect(selectCurrentStreak(tables, "2027-01-09")).toEqual({
      startDate: "2027-01-06",
      endDate: "2027-01-08",
      dayCount: 3,
    });
  });

  it("ends after a whole day without a session", () => {
    expect(selectCurrentStreak(tables, "2027-01-10")).toBeNull();
  });

  it("stays intact when a flight east makes its last day tomorrow", () => {
    expect(selectCurrentStreak(tables, "2027-01-07")?.dayCount).toBe(3);
  });

  it("ignores a streak that starts after tomorrow", () => {
    expect(selectCurrentStreak(tables, "2027-01-04")).toBeNull();
  });

  it("counts two sessions on one date as one day", () => {
    expect(selectCurrentStreak(buildLog([TODAY, TODAY]), TODAY)?.dayCount).toBe(1);
  });
});

describe("selectBestStreak", () => {
  it("is the later of two equally long streaks", () => {
    const tables = buildLog(["2026-10-01", "2026-10-02", "2026-12-31", "2027-01-01", "2027-01-09"]);

    expect(selectBestStreak(tables)).toEqual({
      startDate: "2026-12-31",
      endDate: "2027-01-01",
      dayCount: 2,
    });
  });
});

describe("selectStudyGapCount", () => {
  it.each([
    ["2027-01-08", 0],
    ["2027-01-09", 1],
  ])("between January 1 and %s counts %i", (laterDate, expected) => {
    expect(selectStudyGapCount(buildLog(["2027-01-01", laterDate]))).toBe(expected);
  });
});

describe("for any log of the last 40 days", () => {
  // `pattern` has one character a day, from today backward: "x" with a session, "." without.
  const logArbitrary = fc.array(fc.nat(39), { maxLength: 60, size: "max" }).map((daysAgo) => ({
    tables: buildLog(daysAgo.map((dayCount) => addDays(TODAY, -dayCount))),
    pattern: Array.from({ length: 40 }, (_, index) => (daysAgo.includes(index) ? "x" : ".")).join(
      "",
    ),
  }));

  it("the current streak is the run that reaches today or yesterday", () => {
    const property = fc.property(logArbitrary, ({ tables, pattern }) => {
      expect(selectCurrentStreak(tables, TODAY)?.dayCount).toBe(
        /^\.?(x+)/.exec(pattern)?.[1]?.length,
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("the best streak is the longest run", () => {
    const property = fc.property(logArbitrary, ({ tables, pattern }) => {
      const runLengths = pattern.split(".").map((run) => run.length);
      expect(selectBestStreak(tables)?.dayCount ?? 0).toBe(Math.max(...runLengths));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("a gap is seven or more empty days between two sessions", () => {
    const property = fc.property(logArbitrary, ({ tables, pattern }) => {
      expect(selectStudyGapCount(tables)).toBe(pattern.match(/x\.{7,}(?=x)/g)?.length ?? 0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
