import { listDates } from "../dates";
import { applyChanges, listRecords } from "../records";
import { selectDueReviews } from "../reviews";
import { selectCoinBalance } from "../rewards";
import {
  buildCoinEntry,
  buildMaterial,
  buildReviewLog,
  buildSessionInput,
  buildTables,
  DELETED,
  runAction,
  TODAY,
} from "../tests";
import { completeReview, skipReviews, unskipReviews } from "./reviews";
import { saveSession } from "./sessions";

const taskId = "s1:1";
const dueLog = buildReviewLog([{ dueDate: TODAY }], { id: "s1" });

describe("completeReview", () => {
  it("marks the task as done", () => {
    const { tables } = runAction(dueLog, completeReview, { taskId });

    expect(listRecords(tables.reviewTask)).toMatchObject([
      { status: "done", completedAt: "2027-01-09T03:00:00.000Z" },
    ]);
  });

  it("earns 5 coins", () => {
    const { tables, result } = runAction(dueLog, completeReview, { taskId });

    expect(result.coinsEarned).toBe(5);
    expect(listRecords(tables.coinEntry)).toMatchObject([{ id: "review:s1:1", amount: 5 }]);
  });

  it("pays nothing for a due task whose reward already exists", () => {
    const record = buildCoinEntry({ reason: "review", refId: taskId, amount: 5 });
    const before = applyChanges(dueLog, [{ entity: "coinEntry", record }]);

    const outcome = runAction(before, completeReview, { taskId });

    expect(outcome).toMatchObject({
      changes: [{ entity: "reviewTask" }],
      result: { coinsEarned: 0 },
    });
  });

  it("pays once for a review that two offline phones complete", () => {
    const firstPhone = runAction(dueLog, completeReview, { taskId });
    const secondPhone = runAction(dueLog, completeReview, { taskId }, { today: "2027-01-10" });

    const merged = applyChanges(firstPhone.tables, secondPhone.changes);

    expect(selectCoinBalance(merged)).toBe(5);
  });

  it.each([
    ["already done, as on a double tap", { status: "done" }, {}],
    ["skipped", { status: "skipped" }, {}],
    ["not due yet", { dueDate: "2027-01-10" }, {}],
    ["expired", { dueDate: "2027-01-02" }, {}],
    ["removed", DELETED, {}],
    ["part of a deleted session", {}, DELETED],
  ] as const)("does nothing for a task that is %s", (_situation, taskFields, sessionFields) => {
    const before = buildReviewLog([taskFields], { id: "s1", ...sessionFields });

    const outcome = runAction(before, completeReview, { taskId });

    expect(outcome).toMatchObject({ changes: [], result: { coinsEarned: 0 } });
  });
});

describe("skipReviews", () => {
  it("skips the task and pays nothing", () => {
    const { changes } = runAction(dueLog, skipReviews, { taskIds: [taskId] });

    expect(changes).toMatchObject([{ entity: "reviewTask", record: { status: "skipped" } }]);
  });

  it("leaves a done task out of the tasks to undo", () => {
    const before = buildReviewLog([{ status: "done" }, { status: "pending" }], { id: "s1" });

    const { result } = runAction(before, skipReviews, { taskIds: ["s1:1", "s1:2"] });

    expect(result).toEqual({ taskIds: ["s1:2"] });
  });
});

describe("unskipReviews", () => {
  it("makes a skipped task due again", () => {
    const skip = runAction(dueLog, skipReviews, { taskIds: [taskId] });

    const { tables } = runAction(skip.tables, unskipReviews, skip.result);

    expect(selectDueReviews(tables, TODAY).dueToday).toHaveLength(1);
  });

  it.each([
    ["another phone has completed the task", "done", true],
    ["the session's reviews are off", "skipped", false],
  ] as const)("does nothing once %s", (_situation, status, scheduleReviews) => {
    const before = buildReviewLog([{ status }], { id: "s1", scheduleReviews });

    expect(runAction(before, unskipReviews, { taskIds: [taskId] }).changes).toEqual([]);
  });
});

describe("after a month of three sessions a day and a 10-day break", () => {
  const backlog = listDates({ startDate: "2026-11-30", endDate: "2026-12-29" })
    .flatMap((date) => [date, date, date])
    .reduce(
      (tables, today) =>
        runAction(tables, saveSession, buildSessionInput({ studyDate: today }), { today }).tables,
      buildTables({ material: [buildMaterial()] }),
    );

  it("today's reviews are apart from the overdue ones", () => {
    const { dueToday, overdue } = selectDueReviews(backlog, TODAY);

    expect([dueToday.length, overdue.length]).toEqual([6, 45]);
  });

  it("one skip clears the overdue reviews and keeps today's", () => {
    const taskIds = selectDueReviews(backlog, TODAY).overdue.map(({ task }) => task.id);

    const { tables } = runAction(backlog, skipReviews, { taskIds });

    const { dueToday, overdue } = selectDueReviews(tables, TODAY);
    expect([dueToday.length, overdue.length]).toEqual([6, 0]);
  });
});
