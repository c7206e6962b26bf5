import type { LocalDate } from "../dates";
import { memoize, type Tables } from "../records";
import { selectMinutesOnDate } from "../sessions";
import { selectProfile } from "../settings";

export interface DailyGoalProgress {
  readonly minutes: number;
  readonly goalMinutes: number;
  readonly remainingMinutes: number;
  /** From 0 to 1. */
  readonly ratio: number;
  /** Rounded down, and above 100 once the goal is exceeded. */
  readonly percent: number;
  readonly isReached: boolean;
}

export function selectDailyGoalProgress(tables: Tables, today: LocalDate): DailyGoalProgress {
  const { dailyGoalMinutes } = selectProfile(tables);
  return getDailyGoalProgress(selectMinutesOnDate(tables, today), dailyGoalMinutes);
}

export const getDailyGoalProgress = memoize(
  (minutes: number, goalMinutes: number): DailyGoalProgress => ({
    minutes,
    goalMinutes,
    remainingMinutes: Math.max(0, goalMinutes - minutes),
    ratio: Math.min(1, minutes / goalMinutes),
    percent: Math.floor((minutes * 100) / goalMinutes),
    isReached: minutes >= goalMinutes,
  }),
);
