import type { LocalDate } from "../dates";
import { findLiveRecord, type ReviewTask, type Tables } from "../records";
import { getReviewState } from "../reviews";
import { hasCoinEntry, REVIEW_COINS } from "../rewards";
import { createUpsert } from "./changes";
import { createCoinEntry } from "./coin-entries";
import type { Action } from "./types";

export interface ReviewTaskIds {
  readonly taskIds: readonly string[];
}

/** Does nothing unless the task is due, so a second tap pays nothing. */
export const completeReview: Action<{ taskId: string }, { coinsEarned: number }> = (
  tables,
  { taskId },
  context,
) => {
  const { now, today } = context;
  const task = findDueTask(tables, taskId, today);
  if (!task) return { changes: [], result: { coinsEarned: 0 } };

  const doneTask: ReviewTask = {
    ...task,
    status: "done",
    completedAt: new Date(now).toISOString(),
  };
  const taskChange = createUpsert(tables, "reviewTask", doneTask, now);
  if (hasCoinEntry(tables, "review", taskId)) {
    return { changes: [taskChange], result: { coinsEarned: 0 } };
  }
  const reward = { reason: "review", refId: taskId, amount: REVIEW_COINS } as const;
  return {
    changes: [taskChange, createCoinEntry(tables, reward, context)],
    result: { coinsEarned: REVIEW_COINS },
  };
};

/** Skips those of the tasks that are due. Pass the result to `unskipReviews` to undo it. */
export const skipReviews: Action<ReviewTaskIds, ReviewTaskIds> = (
  tables,
  { taskIds },
  { now, today },
) => {
  const changes = taskIds
    .flatMap((id) => findDueTask(tables, id, today) ?? [])
    .map((task) => createUpsert(tables, "reviewTask", { ...task, status: "skipped" }, now));
  return { changes, result: { taskIds: changes.map(({ record }) => record.id) } };
};

/** Leaves a task skipped if its session was deleted, or its reviews turned off, since the skip. */
export const unskipReviews: Action<ReviewTaskIds> = (tables, { taskIds }, { now }) => {
  const changes = taskIds
    .flatMap((id) => findLiveRecord(tables, "reviewTask", id) ?? [])
    .filter((task) => task.status === "skipped")
    .filter((task) => findLiveRecord(tables, "studySession", task.sessionId)?.scheduleReviews)
    .map((task) => createUpsert(tables, "reviewTask", { ...task, status: "pending" }, now));
  return { changes, result: undefined };
};

function findDueTask(tables: Tables, id: string, today: LocalDate): ReviewTask | undefined {
  const task = findLiveRecord(tables, "reviewTask", id);
  const session = task && findLiveRecord(tables, "studySession", task.sessionId);
  return session && getReviewState(task, today) === "due" ? task : undefined;
}
