import type { ScoreRecord } from "../records";
import { buildExamTarget, buildProfile, buildScore, buildTables } from "../tests";
import { selectExamCountdown } from "./exam-countdown";

function buildTablesWithTarget(scores: Partial<ScoreRecord>[] = []) {
  const examTarget = buildExamTarget({ examDate: "2027-03-14", targetScore: 800 });
  return buildTables({
    profile: [buildProfile({ examTarget })],
    scoreRecord: scores.map(buildScore),
  });
}

describe("selectExamCountdown", () => {
  it("is null without a target", () => {
    expect(selectExamCountdown(buildTables(), "2027-01-21")).toBeNull();
  });

  it.each([
    ["2027-01-21", 52],
    ["2027-03-14", 0],
    ["2027-03-16", -2],
  ])("on %s has %i days left", (today, expected) => {
    expect(selectExamCountdown(buildTablesWithTarget(), today)?.remainingDays).toBe(expected);
  });

  it.each([
    [715, 85],
    [850, 0],
  ])("after a score of %i has %i points to go", (score, expected) => {
    const tables = buildTablesWithTarget([{ score: 550, takenOn: "2026-03-15" }, { score }]);

    expect(selectExamCountdown(tables, "2027-01-21")?.remainingPoints).toBe(expected);
  });

  it("ignores the scores of other tests", () => {
    const tables = buildTablesWithTarget([{ testType: "EIKEN", takenOn: "2027-03-14" }]);

    expect(selectExamCountdown(tables, "2027-03-16")).toMatchObject({ remainingPoints: null });
  });

  it("ends once the exam's score is recorded", () => {
    const tables = buildTablesWithTarget([{ takenOn: "2027-03-14" }]);

    expect(selectExamCountdown(tables, "2027-04-01")).toBeNull();
  });
});
