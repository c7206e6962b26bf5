import { addDays } from "../dates";
import { compareStrings, groupBy, listLiveRecords, memoize } from "../records";
import type { ScoreRecord, Table, Tables } from "../records";
import { selectStudyTotals, sumMinutesInRange, type StudyTotals } from "../sessions";
import { getCefrLevel, getScoreRange, getTestKey, subtractScores } from "./catalog";
import type { CefrLevel, ScoreRange, TestIdentity } from "./catalog";

export interface ScorePoint {
  readonly record: ScoreRecord;
  readonly cefrLevel: CefrLevel | null;
  /** The difference from the previous score. Null for the first attempt. */
  readonly change: number | null;
  /**
   * Minutes studied after the previous score's date, up to and including this one's. Null if there
   * is no score on an earlier date, or if the log had not started by then.
   */
  readonly minutesSincePrevious: number | null;
}

/** The scores of one test, which share a graph. */
export interface ScoreSeries {
  /** From `getTestKey`. */
  readonly key: string;
  /** A custom name is spelled as in the latest score. */
  readonly test: TestIdentity;
  readonly range: ScoreRange;
  /** Oldest first. */
  readonly points: readonly ScorePoint[];
  readonly latest: ScorePoint;
  readonly bestScore: number;
}

/** One series for each test with a score, the last taken test first. */
export function selectScoreSeries(tables: Tables): readonly ScoreSeries[] {
  return buildSeriesList(tables.scoreRecord, selectStudyTotals(tables));
}

/** The series of `testKey`, or of the last taken test if no series has that key. */
export function selectSeriesOrLatest(
  tables: Tables,
  testKey: string | undefined,
): ScoreSeries | undefined {
  const seriesList = selectScoreSeries(tables);
  return seriesList.find(({ key }) => key === testKey) ?? seriesList[0];
}

export function selectLatestScore(tables: Tables, test: TestIdentity): ScoreRecord | undefined {
  return groupByTestKey(tables.scoreRecord).get(getTestKey(test))?.at(-1);
}

export function selectPersonalBestCount(tables: Tables): number {
  return countPersonalBests(tables.scoreRecord);
}

const buildSeriesList = memoize((table: Table<ScoreRecord>, totals: StudyTotals): ScoreSeries[] =>
  [...groupByTestKey(table).values()]
    .map((records) => buildSeries(records, totals))
    .sort((left, right) => compareScores(right.latest.record, left.latest.record)),
);

const countPersonalBests = memoize(
  (table: Table<ScoreRecord>): number =>
    [...groupByTestKey(table).values()].flatMap((records) =>
      records.filter((record) => isPersonalBest(record, records)),
    ).length,
);

/** Each group holds at least one score, oldest first. */
const groupByTestKey = memoize((table: Table<ScoreRecord>): Map<string, ScoreRecord[]> =>
  groupBy(listLiveRecords(table).sort(compareScores), getTestKey),
);

/** A score has no time of day, so the higher of two on one date counts as the later. */
function compareScores(left: ScoreRecord, right: ScoreRecord): number {
  return (
    compareStrings(left.takenOn, right.takenOn) ||
    left.score - right.score ||
    compareStrings(left.id, right.id)
  );
}

function buildSeries(records: readonly ScoreRecord[], totals: StudyTotals): ScoreSeries {
  const points = records.map((record, index): ScorePoint => {
    const previous = records[index - 1];
    return {
      record,
      cefrLevel: getCefrLevel(record, record.score),
      change: previous ? subtractScores(record.score, previous.score) : null,
      minutesSincePrevious: previous ? sumMinutesBetween(previous, record, totals) : null,
    };
  });
  const latest = points.at(-1);
  if (!latest) throw new Error("A score series needs a record: records.length=0");
  const { testType, scoreScale, customName } = latest.record;
  const test = { testType, scoreScale, customName };
  const bestScore = Math.max(...records.map(({ score }) => score));
  return { key: getTestKey(test), test, range: getScoreRange(test), points, latest, bestScore };
}

/** False for the first score of a test, which has no earlier score to exceed. */
function isPersonalBest(record: ScoreRecord, testRecords: readonly ScoreRecord[]): boolean {
  const earlierRecords = testRecords.filter(({ takenOn }) => takenOn < record.takenOn);
  return earlierRecords.length > 0 && earlierRecords.every(({ score }) => score < record.score);
}

function sumMinutesBetween(
  previous: ScoreRecord,
  current: ScoreRecord,
  totals: StudyTotals,
): number | null {
  const hadLogStarted = totals.firstStudyDate !== null && totals.firstStudyDate <= previous.takenOn;
  if (!hadLogStarted || previous.takenOn === current.takenOn) return null;
  const startDate = addDays(previous.takenOn, 1);
  return sumMinutesInRange(totals, { startDate, endDate: current.takenOn });
}
