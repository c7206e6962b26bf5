import type { ScoreRecord, StudySession } from "../records";
import { buildScore, buildSession, buildTables, DELETED } from "../tests";
import { selectPersonalBestCount, selectScoreSeries } from "./series";

function listSeries(scores: Partial<ScoreRecord>[], sessions: Partial<StudySession>[] = []) {
  return selectScoreSeries(
    buildTables({ scoreRecord: scores.map(buildScore), studySession: sessions.map(buildSession) }),
  );
}

describe("the score series", () => {
  it("start with the last taken test", () => {
    const series = listSeries([
      { testType: "EIKEN", takenOn: "2026-06-01" },
      { testType: "TOEIC L&R", takenOn: "2026-12-01" },
    ]);

    expect(series.map(({ test }) => test.testType)).toEqual(["TOEIC L&R", "EIKEN"]);
  });

  it("separate the two TOEFL scales", () => {
    const series = listSeries([
      { testType: "TOEFL iBT", scoreScale: "points", score: 80, takenOn: "2025-06-01" },
      { testType: "TOEFL iBT", scoreScale: "band", score: 4.5, takenOn: "2026-06-01" },
    ]);

    expect(series.map(({ range }) => range.max)).toEqual([6, 120]);
  });

  it("group custom tests by name without case, spelled as in the latest score", () => {
    const series = listSeries([
      { testType: "other", customName: "Versant", takenOn: "2026-01-01" },
      { testType: "other", customName: "casec", takenOn: "2026-02-01" },
      { testType: "other", customName: "CASEC", takenOn: "2026-03-01" },
    ]);

    expect(series.map(({ test }) => test.customName)).toEqual(["CASEC", "Versant"]);
  });

  it("group custom tests whose names differ only in spacing", () => {
    const series = listSeries([
      { testType: "other", customName: "VELC Test" },
      { testType: "other", customName: "VELCTest" },
    ]);

    expect(series).toHaveLength(1);
  });

  it("omit deleted scores", () => {
    expect(listSeries([DELETED])).toEqual([]);
  });
});

describe("the points of a series", () => {
  it("are in date order, each with its change", () => {
    const [series] = listSeries([
      { score: 620, takenOn: "2026-06-21" },
      { score: 550, takenOn: "2026-03-15" },
    ]);

    expect(series?.points).toMatchObject([
      { record: { score: 550 }, change: null },
      { record: { score: 620 }, change: 70 },
    ]);
  });

  it("have exact decimal changes", () => {
    const test = { testType: "other", customName: "Quiz" } as const;

    const [series] = listSeries([
      { ...test, score: 80.3, takenOn: "2026-01-01" },
      { ...test, score: 80.1, takenOn: "2026-02-01" },
    ]);

    expect(series?.latest.change).toBe(-0.2);
  });

  it("end with the higher of two scores on one date", () => {
    const [series] = listSeries([{ score: 700 }, { score: 650 }]);

    expect(series?.latest.record.score).toBe(700);
  });
});

describe("personal bests", () => {
  const scores = [600, 550, 600, 605, 580].map((score, index) => ({
    score,
    takenOn: `2026-0${index + 1}-01`,
  }));

  it("count only the scores above all earlier ones", () => {
    const tables = buildTables({ scoreRecord: scores.map(buildScore) });

    expect(selectPersonalBestCount(tables)).toBe(1);
  });

  it("outlast a lower latest score", () => {
    const [series] = listSeries(scores);

    expect(series?.bestScore).toBe(605);
  });
});

describe("the study time since the previous score", () => {
  const scores = [{ takenOn: "2026-03-15" }, { takenOn: "2026-06-21" }];

  it("runs from the day after that score to the day of this one", () => {
    const [series] = listSeries(scores, [
      { studyDate: "2026-03-15", minutes: 1 },
      { studyDate: "2026-03-16", minutes: 20 },
      { studyDate: "2026-06-21", minutes: 300 },
      { studyDate: "2026-06-22", minutes: 4 },
    ]);

    expect(series?.latest.minutesSincePrevious).toBe(320);
  });

  it("is hidden when that score predates the first session", () => {
    const [series] = listSeries(scores, [{ studyDate: "2026-03-16" }]);

    expect(series?.latest.minutesSincePrevious).toBeNull();
  });
});
