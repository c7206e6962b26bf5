import { findLiveRecord, isLive } from "../records";
import type { RecordChange, ReviewStatus, StudySession, Tables } from "../records";
import { getReviewSchedule, getReviewTaskId } from "../reviews";
import { createTombstone, createUpsert } from "./changes";

/**
 * Rewrites the unfinished tasks of a saved or deleted `session`. Even unchanged tasks and
 * tombstones get the session's `updatedAt`, so that they win or lose a conflict together with it.
 */
export function rewriteReviewTasks(
  tables: Tables,
  session: StudySession,
): RecordChange<"reviewTask">[] {
  const updatedAtMs = Date.parse(session.updatedAt);
  const hasReviews = session.scheduleReviews && isLive(session);
  return getReviewSchedule(session.studyDate).flatMap(({ stage, dueDate }) => {
    const id = getReviewTaskId(session.id, stage);
    const previous = findLiveRecord(tables, "reviewTask", id);
    if (previous?.status === "done") return [];

    const staysSkipped = previous?.status === "skipped" && previous.dueDate === dueDate;
    const status: ReviewStatus = staysSkipped ? "skipped" : "pending";
    const task = { id, sessionId: session.id, stage, dueDate, status, completedAt: null };
    return hasReviews || staysSkipped
      ? createUpsert(tables, "reviewTask", task, updatedAtMs)
      : createTombstone(tables, "reviewTask", task, updatedAtMs);
  });
}
