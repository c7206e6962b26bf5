import { addDays, countDaysBetween, type LocalDate } from "../dates";
import type { ReviewTask } from "../records";

/** Days from the study date to the reviews of stages 1 to 5. */
export const REVIEW_INTERVAL_DAYS = [1, 3, 7, 14, 30] as const;

/** The number of days, its due date included, on which a review can be done. */
export const REVIEW_WINDOW_DAYS = 7;

export type ReviewState = "upcoming" | "due" | "done" | "skipped";

export type ScheduledReview = Pick<ReviewTask, "stage" | "dueDate">;

export function getReviewSchedule(studyDate: LocalDate): ScheduledReview[] {
  return REVIEW_INTERVAL_DAYS.map((dayCount, index) => ({
    stage: index + 1,
    dueDate: addDays(studyDate, dayCount),
  }));
}

/** The id is derived, so two devices that schedule the same review write the same record. */
export function getReviewTaskId(sessionId: string, stage: number): string {
  return `${sessionId}:${stage}`;
}

/** Expiry is derived from `today` and never stored, so it cannot conflict with a late Done. */
export function getReviewState(
  { status, dueDate }: Pick<ReviewTask, "status" | "dueDate">,
  today: LocalDate,
): ReviewState {
  if (status !== "pending") return status;
  if (today < dueDate) return "upcoming";
  return countDaysBetween(dueDate, today) < REVIEW_WINDOW_DAYS ? "due" : "skipped";
}
