import { buildReviewLog, buildTables } from "../tests";
import { selectReviewStats } from "./review-stats";

describe("selectReviewStats", () => {
  it("rates the done reviews among all that came due", () => {
    const tables = buildReviewLog([
      { status: "done" },
      { status: "skipped" },
      { dueDate: "2027-01-02" },
      { dueDate: "2027-01-09" },
    ]);

    expect(selectReviewStats(tables, "2027-01-09")).toMatchObject({
      doneCount: 1,
      totalCount: 4,
      completionPercent: 25,
    });
  });

  it("covers the 30 days that end today", () => {
    const dueDates = ["2026-12-31", "2027-01-01", "2027-01-30", "2027-01-31"];
    const tables = buildReviewLog(dueDates.map((dueDate) => ({ dueDate })));

    expect(selectReviewStats(tables, "2027-01-30").totalCount).toBe(2);
  });

  it("leaves out a task that had expired, in the account's zone, when its session was saved", () => {
    const createdAt = new Date("2027-01-09T00:30:00+09:00").toISOString();
    const tables = buildReviewLog([{ dueDate: "2027-01-02" }, { dueDate: "2027-01-03" }], {
      createdAt,
    });

    expect(selectReviewStats(tables, "2027-01-09").totalCount).toBe(1);
  });

  it("counts the reviews due tomorrow", () => {
    const dueDates = ["2027-01-09", "2027-01-10", "2027-01-11"];
    const tables = buildReviewLog(dueDates.map((dueDate) => ({ dueDate })));

    expect(selectReviewStats(tables, "2027-01-09").dueTomorrowCount).toBe(1);
  });

  it("does not count a skipped review as due tomorrow", () => {
    const tables = buildReviewLog([{ dueDate: "2027-01-10", status: "skipped" }]);

    expect(selectReviewStats(tables, "2027-01-09").dueTomorrowCount).toBe(0);
  });

  it("has no rate before a review has come due", () => {
    expect(selectReviewStats(buildTables(), "2027-01-09").completionPercent).toBeNull();
  });
});
