import { addDays, type LocalDate } from "@fukuro/core/dates";

import { listFixedSessions } from "./fixed-sessions";
import type { SeedContext } from "./seed-context";

export interface StudyDay {
  readonly date: LocalDate;
  readonly sessionCount: number;
}

const CURRENT_STREAK_DAYS = 14;
const REST_DAY_PROBABILITY = 0.1;
const STUDY_GAP_DAYS_AGO = { min: 160, max: 168 };
const MEAN_SESSIONS_PER_DAY = { min: 1.5, max: 3 };
const STUDY_DAYS_PER_YEAR = 320;

/** Spreads the sessions over consecutive dates that end today, oldest first, with rest days. */
export function planStudyDays({ sessionCount, today, random }: SeedContext): StudyDay[] {
  const { min, max } = MEAN_SESSIONS_PER_DAY;
  const meanCount = Math.min(max, Math.max(min, sessionCount / STUDY_DAYS_PER_YEAR));

  function isRestDay(daysAgo: number): boolean {
    if (daysAgo <= CURRENT_STREAK_DAYS) return daysAgo === CURRENT_STREAK_DAYS;
    const isInGap = STUDY_GAP_DAYS_AGO.min <= daysAgo && daysAgo <= STUDY_GAP_DAYS_AGO.max;
    return isInGap || random.drawBoolean(REST_DAY_PROBABILITY);
  }

  /** A study day has 1 to 5 sessions, `meanCount` on average. Today has only fixed ones. */
  function drawSessionCount(daysAgo: number): number {
    if (daysAgo === 0) return listFixedSessions(daysAgo).length;
    if (isRestDay(daysAgo)) return 0;
    const trials = Array.from({ length: 4 }, () => random.drawBoolean((meanCount - 1) / 4));
    return 1 + trials.filter(Boolean).length;
  }

  const days: StudyDay[] = [];
  let remainingCount = sessionCount;
  for (let daysAgo = 0; remainingCount > 0; daysAgo += 1) {
    const count = Math.min(remainingCount, drawSessionCount(daysAgo));
    days.push({ date: addDays(today, -daysAgo), sessionCount: count });
    remainingCount -= count;
  }
  return days.reverse();
}
