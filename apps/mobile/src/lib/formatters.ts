import {
  countDaysBetween,
  type DateRange,
  getYear,
  type LocalDate,
  MINUTES_PER_HOUR,
  toUtcDate,
  type YearMonth,
} from "@fukuro/core/dates";
import type { i18n } from "i18next";

/** Each example is English. A date also shows its year when that is not the current one. */
export interface Formatters {
  /** "5,985" */
  formatNumber: (value: number) => string;
  /** "+60", "−1,200" or "±0" */
  formatSignedNumber: (value: number) => string;
  /** "1 h 20 min" */
  formatDuration: (totalMinutes: number) => string;
  /** "Jan 21" */
  formatDate: (date: LocalDate) => string;
  /** "Jan 21", in any year */
  formatMonthDay: (date: LocalDate) => string;
  /** "Jan 21", and "1/21" in Japanese, for a narrow column */
  formatCompactMonthDay: (date: LocalDate) => string;
  /** "Jan 21, 2027", in any year */
  formatFullDate: (date: LocalDate) => string;
  /** "Oct 3 – Nov 2" */
  formatDateRange: (range: DateRange) => string;
  /** "Thursday, January 21" */
  formatLongDate: (date: LocalDate) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Tue, Jan 19" */
  formatDayLabel: (date: LocalDate) => string;
  /** "Today", "Yesterday" or "3 days ago" */
  formatDaysAgo: (date: LocalDate) => string;
  /** "Thu" */
  formatShortWeekday: (date: LocalDate) => string;
  /** "T" */
  formatWeekdayInitial: (date: LocalDate) => string;
  /** "Jan" */
  formatMonth: (month: YearMonth) => string;
  /** "January 2027" */
  formatYearMonth: (month: YearMonth) => string;
}

export function createFormatters({ t, language }: i18n, today: LocalDate): Formatters {
  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    // A bare language tag selects the Gregorian calendar, whichever one the device uses.
    const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: "UTC" });
    return (date) => formatter.format(toUtcDate(date));
  }

  const numberFormatter = new Intl.NumberFormat(language);
  const formatMonthDay = createDateFormatter({ month: "short", day: "numeric" });
  const formatFullDate = createDateFormatter({ year: "numeric", month: "short", day: "numeric" });
  const formatLongMonthDay = createDateFormatter({ month: "long", day: "numeric" });
  const formatShortWeekday = createDateFormatter({ weekday: "short" });
  const formatLongWeekday = createDateFormatter({ weekday: "long" });
  const formatShortMonth = createDateFormatter({ month: "short" });
  const formatLongMonth = createDateFormatter({ year: "numeric", month: "long" });

  function isInCurrentYear(date: LocalDate): boolean {
    return getYear(date) === getYear(today);
  }

  function formatDate(date: LocalDate): string {
    return isInCurrentYear(date) ? formatMonthDay(date) : formatFullDate(date);
  }

  function formatDayLabel(date: LocalDate): string {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t("formats.yesterday");
      case 0:
        return t("formats.today");
      case 1:
        return t("formats.tomorrow");
      default:
        return t("formats.weekdayDate", {
          weekday: formatShortWeekday(date),
          date: formatDate(date),
        });
    }
  }

  return {
    formatDate,
    formatMonthDay,
    formatFullDate,
    formatDayLabel,
    formatShortWeekday,
    formatWeekdayInitial: createDateFormatter({ weekday: "narrow" }),
    formatNumber: (value) => numberFormatter.format(value),
    formatMonth: (month) => formatShortMonth(`${month}-01`),
    formatYearMonth: (month) => formatLongMonth(`${month}-01`),
    formatCompactMonthDay(date) {
      const [, month, day] = date.split("-").map(Number);
      return t("formats.compactMonthDay", { monthName: formatShortMonth(date), month, day });
    },
    formatSignedNumber(value) {
      if (value === 0) return "±0";
      return `${value > 0 ? "+" : "−"}${numberFormatter.format(Math.abs(value))}`;
    },
    formatDuration(totalMinutes) {
      const hours = numberFormatter.format(Math.floor(totalMinutes / MINUTES_PER_HOUR));
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      if (totalMinutes < MINUTES_PER_HOUR) return t("formats.minutes", { minutes });
      if (minutes === 0) return t("formats.hours", { hours });
      return t("formats.hoursMinutes", { hours, minutes });
    },
    formatDateRange({ startDate, endDate }) {
      if (startDate === endDate) return formatDate(startDate);
      const year = getYear(startDate);
      if (year === getYear(endDate) && !isInCurrentYear(startDate)) {
        return t("formats.dateRangeInYear", {
          start: formatMonthDay(startDate),
          end: formatMonthDay(endDate),
          year,
        });
      }
      return t("formats.dateRange", { start: formatDate(startDate), end: formatDate(endDate) });
    },
    formatLongDate(date) {
      return t("formats.longWeekdayDate", {
        weekday: formatShortWeekday(date),
        longWeekday: formatLongWeekday(date),
        date: isInCurrentYear(date) ? formatLongMonthDay(date) : formatFullDate(date),
      });
    },
    formatDaysAgo(date) {
      const dayCount = countDaysBetween(date, today);
      return dayCount > 1 ? t("formats.daysAgo", { dayCount }) : formatDayLabel(date);
    },
  };
}
