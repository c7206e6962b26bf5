import { addDays, countDaysBetween, fromDayNumber, toDayNumber } from "../dates";
import type { DateRange, LocalDate } from "../dates";
import { memoize, type Tables } from "../records";
import { selectStudyTotals, type StudyTotals } from "../sessions";

/** Consecutive days that each have a session. */
export interface Streak extends DateRange {
  readonly dayCount: number;
}

/** The fewest days without a session that count as a gap. */
const STUDY_GAP_DAYS = 7;

/**
 * The streak that reaches today, or yesterday while today has no session. After a flight east over
 * the date line, its last day can be tomorrow, and that day still counts.
 */
export function selectCurrentStreak(tables: Tables, today: LocalDate): Streak | null {
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const streak = selectStreaks(tables).find(({ endDate }) => endDate >= yesterday);
  return streak && streak.startDate <= tomorrow ? streak : null;
}

/** The longest streak, and the latest of equally long ones. */
export function selectBestStreak(tables: Tables): Streak | null {
  return selectStreaks(tables).reduce<Streak | null>(
    (best, streak) => (best && best.dayCount > streak.dayCount ? best : streak),
    null,
  );
}

/** How often a session followed at least `STUDY_GAP_DAYS` days without one. */
export function selectStudyGapCount(tables: Tables): number {
  return selectStreaks(tables).filter((streak, index, streaks) => {
    const previous = streaks[index - 1];
    return previous && countDaysBetween(previous.endDate, streak.startDate) > STUDY_GAP_DAYS;
  }).length;
}

/** Oldest first. */
function selectStreaks(tables: Tables): readonly Streak[] {
  return listStreaks(selectStudyTotals(tables));
}

const listStreaks = memoize(({ minutesByDate }: StudyTotals): Streak[] => {
  const dayNumbers = new Set(Array.from(minutesByDate.keys(), toDayNumber));
  return [...dayNumbers]
    .filter((dayNumber) => !dayNumbers.has(dayNumber - 1))
    .sort((left, right) => left - right)
    .map((firstDayNumber) => {
      let dayCount = 1;
      while (dayNumbers.has(firstDayNumber + dayCount)) dayCount += 1;
      return {
        startDate: fromDayNumber(firstDayNumber),
        endDate: fromDayNumber(firstDayNumber + dayCount - 1),
        dayCount,
      };
    });
});
