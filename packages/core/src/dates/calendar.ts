import { addDays, isInRange, listDates, toUtcDate } from "./local-date";
import type { DateRange, LocalDate } from "./local-date";

/** A Gregorian month as `YYYY-MM`. */
export type YearMonth = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

/** The earliest date that a calendar offers. */
export const EARLIEST_DATE: LocalDate = "1980-01-01";

const DAYS_PER_WEEK = 7;

export function getWeekday(date: LocalDate): Weekday {
  return toUtcDate(date).getUTCDay();
}

/** The week that contains `date`. */
export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -dayIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getYear(date: LocalDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  const firstDay = toUtcDate(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getYearMonth(firstDay.toISOString());
}

export function getMonthRange(month: YearMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The month as rows of seven cells. A cell outside the month is null. */
export function getMonthGrid(month: YearMonth, firstWeekday: Weekday): (LocalDate | null)[][] {
  const monthRange = getMonthRange(month);
  const rows: (LocalDate | null)[][] = [];
  let week = getWeekRange(monthRange.startDate, firstWeekday);
  while (week.startDate <= monthRange.endDate) {
    rows.push(listDates(week).map((date) => (isInRange(date, monthRange) ? date : null)));
    week = getWeekRange(addDays(week.endDate, 1), firstWeekday);
  }
  return rows;
}
