import { addDays, getLocalDate, getTrailingRange, type LocalDate } from "../dates";
import { memoize, type Tables } from "../records";
import { getReviewState, selectReviewsFromDate, type Review } from "../reviews";
import { selectTimeZone } from "../settings";
import { RECENT_DAY_COUNT } from "./heatmap";

export interface ReviewStats {
  readonly doneCount: number;
  /** The reviews that came due in the last `RECENT_DAY_COUNT` days. */
  readonly totalCount: number;
  /** Rounded down. Null when `totalCount` is 0. */
  readonly completionPercent: number | null;
  readonly dueTomorrowCount: number;
}

export function selectReviewStats(tables: Tables, today: LocalDate): ReviewStats {
  const { startDate } = getTrailingRange(today, RECENT_DAY_COUNT);
  const reviews = selectReviewsFromDate(tables, startDate);
  return countReviews(reviews, today, selectTimeZone(tables, "UTC"));
}

const countReviews = memoize(
  (reviews: readonly Review[], today: LocalDate, timeZone: string): ReviewStats => {
    const tomorrow = addDays(today, 1);
    const countedReviews = reviews.filter(
      (review) => review.task.dueDate <= today && !hadExpiredAtCreation(review, timeZone),
    );
    const totalCount = countedReviews.length;
    const doneCount = countedReviews.filter(({ task }) => task.status === "done").length;
    return {
      doneCount,
      totalCount,
      completionPercent: totalCount === 0 ? null : Math.floor((doneCount * 100) / totalCount),
      dueTomorrowCount: reviews.filter(
        ({ task }) => task.dueDate === tomorrow && task.status === "pending",
      ).length,
    };
  },
);

/** A backdated session has early reviews that the learner never had a chance to do. */
function hadExpiredAtCreation({ task, session }: Review, timeZone: string): boolean {
  if (task.status !== "pending") return false;
  const createdOn = getLocalDate(Date.parse(session.createdAt), timeZone);
  return getReviewState(task, createdOn) === "skipped";
}
