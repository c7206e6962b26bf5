import { getMonthRange, getTrailingRange, getWeekRange, listDates } from "../dates";
import type { DateRange, LocalDate, Weekday, YearMonth } from "../dates";
import { memoize, sumBy, type Tables } from "../records";
import { selectStudyTotals, type StudyTotals } from "../sessions";

/** The fewest minutes of heatmap levels 1 to 4. */
export const HEATMAP_THRESHOLDS = [1, 15, 30, 60] as const;

/** The period of the recent statistics, today included. */
export const RECENT_DAY_COUNT = 30;

export type HeatmapLevel = 0 | 1 | 2 | 3 | 4;

export interface HeatmapDay {
  readonly date: LocalDate;
  readonly minutes: number;
  readonly level: HeatmapLevel;
}

export interface Heatmap {
  /** Every date of the period, in order. */
  readonly days: readonly HeatmapDay[];
  readonly recordedDayCount: number;
  readonly totalMinutes: number;
}

export function getHeatmapLevel(minutes: number): HeatmapLevel {
  return HEATMAP_THRESHOLDS.filter((threshold) => minutes >= threshold).length as HeatmapLevel;
}

export function selectWeekHeatmap(
  tables: Tables,
  today: LocalDate,
  firstWeekday: Weekday,
): Heatmap {
  return selectHeatmap(tables, getWeekRange(today, firstWeekday));
}

export function selectMonthHeatmap(tables: Tables, month: YearMonth): Heatmap {
  return selectHeatmap(tables, getMonthRange(month));
}

/** How many of the last `RECENT_DAY_COUNT` days have a session. */
export function selectRecentRecordedDayCount(tables: Tables, today: LocalDate): number {
  return selectHeatmap(tables, getTrailingRange(today, RECENT_DAY_COUNT)).recordedDayCount;
}

function selectHeatmap(tables: Tables, { startDate, endDate }: DateRange): Heatmap {
  return buildHeatmap(selectStudyTotals(tables), startDate, endDate);
}

const buildHeatmap = memoize(
  ({ minutesByDate }: StudyTotals, startDate: LocalDate, endDate: LocalDate): Heatmap => {
    const days = listDates({ startDate, endDate }).map((date) => {
      const minutes = minutesByDate.get(date) ?? 0;
      return { date, minutes, level: getHeatmapLevel(minutes) };
    });
    return {
      days,
      recordedDayCount: days.filter((day) => day.minutes > 0).length,
      totalMinutes: sumBy(days, (day) => day.minutes),
    };
  },
);
