import type { LocalDate } from "./local-date";
import { MS_PER_HOUR, MS_PER_MINUTE } from "./units";

/** Every UTC offset in use is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * MS_PER_MINUTE;

const FORMAT_OPTIONS = {
  date: { year: "numeric", month: "2-digit", day: "2-digit" },
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
} as const;

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** `en-US` gives Gregorian dates in ASCII digits, whatever the device's calendar and locale. */
function getFormatter(format: keyof typeof FORMAT_OPTIONS, timeZone: string): Intl.DateTimeFormat {
  const cacheKey = `${format}:${timeZone}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", { ...FORMAT_OPTIONS[format], timeZone });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** False for a name that the operating system lacks, such as one synced from a newer phone. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getFormatter("date", timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The date in `timeZone` at `epochMs`. Throws a RangeError for an unsupported `timeZone`. */
export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  const [month, day, year] = getFormatter("date", timeZone).format(epochMs).split("/");
  return `${year}-${month}-${day}`;
}

/** The `HH:mm` time in `timeZone` at `epochMs`. */
export function getLocalTime(epochMs: number, timeZone: string): string {
  return getFormatter("time", timeZone).format(epochMs);
}

/** The `Etc/GMT` zone whose whole-hour offset is nearest to that of `timeZone` at `epochMs`. */
export function getFixedOffsetTimeZone(epochMs: number, timeZone: string): string {
  const localTimestamp = `${getLocalDate(epochMs, timeZone)}T${getLocalTime(epochMs, timeZone)}:00Z`;
  const offsetHours = Math.round((Date.parse(localTimestamp) - epochMs) / MS_PER_HOUR);
  // These names invert the sign: Etc/GMT-9 is UTC+9.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

/**
 * The first instant after `epochMs`, in epoch milliseconds, at which the date in `timeZone`
 * changes. It is searched for, because a DST transition can shorten a day or skip its 00:00.
 */
export function getNextMidnight(epochMs: number, timeZone: string): number {
  const date = getLocalDate(epochMs, timeZone);
  let candidateMs = Math.ceil(epochMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (getLocalDate(candidateMs, timeZone) === date) candidateMs += OFFSET_STEP_MS;
  return candidateMs;
}
