import { isInRange, type DateRange, type LocalDate } from "../dates";
import { isLive, listRecords, memoize } from "../records";
import type { StudySession, Table, Tables } from "../records";

export interface StudyTotals {
  readonly sessionCount: number;
  readonly totalMinutes: number;
  /** Holds only the days with a session, in no defined order. */
  readonly minutesByDate: ReadonlyMap<LocalDate, number>;
  readonly recordedDayCount: number;
  readonly firstStudyDate: LocalDate | null;
}

export function selectStudyTotals(tables: Tables): StudyTotals {
  return sumSessions(tables.studySession);
}

export function selectMinutesOnDate(tables: Tables, date: LocalDate): number {
  return selectStudyTotals(tables).minutesByDate.get(date) ?? 0;
}

export function sumMinutesInRange({ minutesByDate }: StudyTotals, range: DateRange): number {
  let totalMinutes = 0;
  minutesByDate.forEach((minutes, date) => {
    if (isInRange(date, range)) totalMinutes += minutes;
  });
  return totalMinutes;
}

const sumSessions = memoize((table: Table<StudySession>): StudyTotals => {
  const minutesByDate = new Map<LocalDate, number>();
  let sessionCount = 0;
  let totalMinutes = 0;
  let firstStudyDate: LocalDate | null = null;
  for (const session of listRecords(table)) {
    if (!isLive(session)) continue;
    const { studyDate, minutes } = session;
    sessionCount += 1;
    minutesByDate.set(studyDate, (minutesByDate.get(studyDate) ?? 0) + minutes);
    totalMinutes += minutes;
    if (firstStudyDate === null || studyDate < firstStudyDate) firstStudyDate = studyDate;
  }
  return {
    sessionCount,
    totalMinutes,
    minutesByDate,
    recordedDayCount: minutesByDate.size,
    firstStudyDate,
  };
});
