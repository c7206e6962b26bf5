import { MS_PER_DAY } from "./units";

/** A Gregorian date as `YYYY-MM-DD`, in no time zone. String order is chronological order. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  readonly startDate: LocalDate;
  readonly endDate: LocalDate;
}

/** Whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isLocalDate(text: string): boolean {
  const dayNumber = toDayNumber(text);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === text;
}

/** The number of days since 1970-01-01. A date without a time is parsed as UTC. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Midnight UTC of `date`. Format it with `timeZone: "UTC"`. */
export function toUtcDate(date: LocalDate): Date {
  return new Date(date);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysInRange({ startDate, endDate });
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** The `dayCount` days that end with `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Counts both ends of the range. */
export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}
