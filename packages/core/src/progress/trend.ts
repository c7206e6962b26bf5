import {
  addDays,
  countDaysBetween,
  countDaysInRange,
  getMonthRange,
  getWeekRange,
  getYearMonth,
  isInRange,
} from "../dates";
import type { DateRange, LocalDate, Weekday } from "../dates";
import { MATERIAL_TYPES, selectMaterialsById } from "../materials";
import { listLiveRecords, memoize, sumBy } from "../records";
import type { Material, MaterialType, StudySession, Table, Tables } from "../records";
import { selectStudyTotals, sumMinutesInRange, type StudyTotals } from "../sessions";

export const TREND_UNITS = ["day", "week", "month"] as const;

export type TrendUnit = (typeof TREND_UNITS)[number];

/** One day, week or month. */
export interface TrendBucket extends DateRange {
  readonly totalMinutes: number;
  readonly minutesByType: Readonly<Record<MaterialType, number>>;
}

export interface StudyTrend {
  /** Oldest first. The last one contains today. */
  readonly buckets: readonly TrendBucket[];
  /** The types with minutes in any bucket. */
  readonly materialTypes: readonly MaterialType[];
  /** The rounded mean of the buckets, excluding those before the first session. */
  readonly averageMinutes: number;
  /**
   * The change in minutes per day from the previous period of as many buckets: 0.18 is 18% more.
   * Null if that period has no session, or holds less than a week of the log.
   */
  readonly changeRatio: number | null;
}

const BUCKET_COUNTS: Record<TrendUnit, number> = { day: 7, week: 8, month: 6 };
/** A shorter span overstates the rate, because the log always starts on a day with a session. */
const MIN_COMPARED_DAY_COUNT = 7;

/** `day` while the whole log fits in the day buckets, and `week` after that. */
export function selectDefaultTrendUnit(tables: Tables, today: LocalDate): TrendUnit {
  const firstStudyDate = selectStudyTotals(tables).firstStudyDate ?? today;
  return countDaysBetween(firstStudyDate, today) < BUCKET_COUNTS.day ? "day" : "week";
}

export function selectStudyTrend(
  tables: Tables,
  unit: TrendUnit,
  today: LocalDate,
  firstWeekday: Weekday,
): StudyTrend {
  const materialsById = selectMaterialsById(tables);
  const totals = selectStudyTotals(tables);
  return buildTrend(tables.studySession, materialsById, totals, unit, today, firstWeekday);
}

const buildTrend = memoize(
  (
    table: Table<StudySession>,
    materialsById: ReadonlyMap<string, Material>,
    totals: StudyTotals,
    unit: TrendUnit,
    today: LocalDate,
    firstWeekday: Weekday,
  ): StudyTrend => {
    const period = getPeriod(unit, today, firstWeekday);
    const previousPeriod = getPeriod(unit, addDays(period.startDate, -1), firstWeekday);
    const sessions = listLiveRecords(table).filter(({ studyDate }) => isInRange(studyDate, period));
    const buckets = period.bucketRanges.map((range) => buildBucket(range, sessions, materialsById));
    return {
      buckets,
      materialTypes: MATERIAL_TYPES.filter((type) =>
        buckets.some(({ minutesByType }) => minutesByType[type] > 0),
      ),
      averageMinutes: getAverageMinutes(totals, buckets),
      changeRatio: getChangeRatio(totals, period, previousPeriod),
    };
  },
);

/** The consecutive buckets up to the one that contains `endDate`. */
function getPeriod(
  unit: TrendUnit,
  endDate: LocalDate,
  firstWeekday: Weekday,
): DateRange & { bucketRanges: DateRange[] } {
  let range = getBucketRange(unit, endDate, firstWeekday);
  const bucketRanges = [range];
  while (bucketRanges.length < BUCKET_COUNTS[unit]) {
    range = getBucketRange(unit, addDays(range.startDate, -1), firstWeekday);
    bucketRanges.unshift(range);
  }
  return { startDate: range.startDate, endDate, bucketRanges };
}

function getBucketRange(unit: TrendUnit, date: LocalDate, firstWeekday: Weekday): DateRange {
  switch (unit) {
    case "day":
      return { startDate: date, endDate: date };
    case "week":
      return getWeekRange(date, firstWeekday);
    case "month":
      return getMonthRange(getYearMonth(date));
  }
}

function buildBucket(
  range: DateRange,
  sessions: readonly StudySession[],
  materialsById: ReadonlyMap<string, Material>,
): TrendBucket {
  const bucketSessions = sessions.filter(({ studyDate }) => isInRange(studyDate, range));
  const minutesByType = { textbook: 0, app: 0, video: 0, school: 0, other: 0 };
  for (const { materialId, minutes } of bucketSessions) {
    minutesByType[materialsById.get(materialId)?.type ?? "other"] += minutes;
  }
  return { ...range, minutesByType, totalMinutes: sumBy(bucketSessions, ({ minutes }) => minutes) };
}

function getAverageMinutes(
  { firstStudyDate }: StudyTotals,
  buckets: readonly TrendBucket[],
): number {
  const countedBuckets = buckets.filter(
    ({ endDate }) => firstStudyDate && endDate >= firstStudyDate,
  );
  if (countedBuckets.length === 0) return 0;
  return Math.round(sumBy(countedBuckets, (bucket) => bucket.totalMinutes) / countedBuckets.length);
}

/**
 * Periods are compared by minutes per day, and not by their totals, because the current one is
 * unfinished and the previous one can start before the first session.
 */
function getChangeRatio(
  totals: StudyTotals,
  period: DateRange,
  previousPeriod: DateRange,
): number | null {
  const { firstStudyDate, minutesByDate } = totals;
  if (firstStudyDate === null) return null;

  const startDate =
    firstStudyDate > previousPeriod.startDate ? firstStudyDate : previousPeriod.startDate;
  const previousRange = { startDate, endDate: previousPeriod.endDate };
  if (countDaysInRange(previousRange) < MIN_COMPARED_DAY_COUNT) return null;

  // Today counts only once it has a session. Until then, both periods omit their last day.
  const omittedDayCount = minutesByDate.has(period.endDate) ? 0 : 1;
  function getMinutesPerDay({ startDate, endDate }: DateRange): number {
    const range = { startDate, endDate: addDays(endDate, -omittedDayCount) };
    return sumMinutesInRange(totals, range) / countDaysInRange(range);
  }

  const previousRate = getMinutesPerDay(previousRange);
  return previousRate === 0 ? null : getMinutesPerDay(period) / previousRate - 1;
}
