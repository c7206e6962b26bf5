import type { LocalDate } from "../dates";
import { foldText } from "../input";
import { selectMaterialsById } from "../materials";
import {
  compareSessionsByRecency,
  compareStrings,
  groupBy,
  listLiveRecords,
  memoize,
  sumBy,
} from "../records";
import type { Material, StudySession, Table, Tables } from "../records";

export interface LogEntry {
  readonly session: StudySession;
  readonly material: Material;
}

export interface LogDay {
  readonly date: LocalDate;
  readonly totalMinutes: number;
  /** The last saved first. */
  readonly entries: readonly LogEntry[];
}

/** Each keystroke is a new query, and a result can be as large as the log. */
const FILTER_CACHE_SIZE = 4;

/** The distance in code points from a hiragana character to the same one in katakana. */
const KATAKANA_OFFSET = 0x60;

/**
 * The log, newest day first. `materialId` limits it to one material, and `query` to the sessions
 * whose note and material name contain all of its words. Day totals count the listed sessions.
 */
export function selectLogDays(
  tables: Tables,
  materialId: string | null = null,
  query = "",
): readonly LogDay[] {
  const days = buildLogDays(tables.studySession, selectMaterialsById(tables));
  const materialDays = materialId === null ? days : filterByMaterial(days, materialId);
  const foldedQuery = foldSearchText(query).trim();
  return foldedQuery === "" ? materialDays : filterByQuery(materialDays, foldedQuery);
}

/** Undefined for a date without a session. */
export function selectLogDay(tables: Tables, date: LocalDate): LogDay | undefined {
  return selectLogDays(tables).find((day) => day.date === date);
}

const buildLogDays = memoize(
  (table: Table<StudySession>, materialsById: ReadonlyMap<string, Material>): LogDay[] => {
    const sessionsByDate = groupBy(listLiveRecords(table), (session) => session.studyDate);
    return Array.from(sessionsByDate, ([date, sessions]) => {
      const entries = sessions.sort(compareSessionsByRecency).flatMap((session) => {
        const material = materialsById.get(session.materialId);
        return material ? { session, material } : [];
      });
      return createLogDay(date, entries);
    }).sort((left, right) => compareStrings(right.date, left.date));
  },
);

const filterByMaterial = memoize(
  (days: readonly LogDay[], materialId: string): LogDay[] =>
    filterEntries(days, ({ material }) => material.id === materialId),
  FILTER_CACHE_SIZE,
);

const filterByQuery = memoize((days: readonly LogDay[], foldedQuery: string): LogDay[] => {
  const words = foldedQuery.split(/\s+/);
  return filterEntries(days, ({ session, material }) => {
    const note = getFoldedText(session, session.note);
    const name = getFoldedText(material, material.name);
    return words.every((word) => note.includes(word) || name.includes(word));
  });
}, FILTER_CACHE_SIZE);

/** A Japanese keyboard composes in hiragana, so katakana must match it before the conversion. */
function foldSearchText(text: string): string {
  return foldText(text).replace(/[ァ-ヶ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

// Folding costs more than matching, so a folded text is kept for as long as its record.
const foldedTextsByRecord = new WeakMap<StudySession | Material, string>();

function getFoldedText(record: StudySession | Material, text: string): string {
  let foldedText = foldedTextsByRecord.get(record);
  if (foldedText === undefined) {
    foldedText = foldSearchText(text);
    foldedTextsByRecord.set(record, foldedText);
  }
  return foldedText;
}

function filterEntries(days: readonly LogDay[], isMatch: (entry: LogEntry) => boolean): LogDay[] {
  return days.flatMap((day) => {
    const entries = day.entries.filter(isMatch);
    if (entries.length === 0) return [];
    // An unchanged day keeps its identity, so its rows do not render again.
    return entries.length === day.entries.length ? day : createLogDay(day.date, entries);
  });
}

function createLogDay(date: LocalDate, entries: readonly LogEntry[]): LogDay {
  return { date, entries, totalMinutes: sumBy(entries, ({ session }) => session.minutes) };
}
