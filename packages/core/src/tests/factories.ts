import type { LocalDate } from "../dates";
import {
  applyChanges,
  createDefaultPreferences,
  createInitialTables,
  DEFAULT_PROFILE,
  ENTITY_NAMES,
} from "../records";
import type {
  CoinEntry,
  EntityName,
  EntityRecord,
  ExamTarget,
  Material,
  OwnedItem,
  Preferences,
  Profile,
  RecordChange,
  ReviewTask,
  ScoreRecord,
  StudySession,
  Tables,
} from "../records";
import type { SessionInput } from "../sessions";

/** A Saturday. */
export const TODAY = "2027-01-09";
export const MATERIAL_ID = "aaaaaaaa-0000-4000-8000-000000000000";

const LOCALE = { timeZone: "Asia/Tokyo", language: "en" } as const;
const TIMESTAMP = "2027-01-01T00:00:00.000Z";
const METADATA = { updatedAt: TIMESTAMP, deletedAt: null };

/** Spread it into a factory's fields to build a tombstone. */
export const DELETED = { deletedAt: TIMESTAMP };

let idCount = 0;

/** A UUID that is unique within a test file. Consecutive ids fall into different partitions. */
export function generateTestId(): string {
  idCount += 1;
  const prefix = (idCount % 256).toString(16).padStart(2, "0");
  return `${prefix}000000-0000-4000-8000-${idCount.toString(16).padStart(12, "0")}`;
}

export function buildPreferences(fields: Partial<Preferences> = {}): Preferences {
  return { ...createDefaultPreferences(LOCALE), ...fields };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return { ...DEFAULT_PROFILE, ...fields };
}

/** By default, the material that `buildSession` and `buildSessionInput` refer to. */
export function buildMaterial(fields: Partial<Material> = {}): Material {
  return {
    ...METADATA,
    id: MATERIAL_ID,
    name: "Word Book",
    type: "textbook",
    archived: false,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildSession(fields: Partial<StudySession> = {}): StudySession {
  return {
    ...METADATA,
    id: generateTestId(),
    materialId: MATERIAL_ID,
    studyDate: TODAY,
    minutes: 30,
    note: "",
    scheduleReviews: true,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildReviewTask(fields: Partial<ReviewTask> = {}): ReviewTask {
  const { sessionId = generateTestId(), stage = 1 } = fields;
  return {
    ...METADATA,
    id: `${sessionId}:${stage}`,
    sessionId,
    stage,
    dueDate: TODAY,
    status: "pending",
    completedAt: fields.status === "done" ? TIMESTAMP : null,
    ...fields,
  };
}

export function buildScore(fields: Partial<ScoreRecord> = {}): ScoreRecord {
  return {
    ...METADATA,
    id: generateTestId(),
    testType: "TOEIC L&R",
    scoreScale: null,
    customName: null,
    score: 550,
    takenOn: TODAY,
    note: "",
    ...fields,
  };
}

export function buildExamTarget(fields: Partial<ExamTarget> = {}): ExamTarget {
  return {
    testType: "TOEIC L&R",
    scoreScale: null,
    customName: null,
    examDate: "2027-03-14",
    targetScore: 800,
    ...fields,
  };
}

export function buildCoinEntry(fields: Partial<CoinEntry> = {}): CoinEntry {
  const { reason = "session", refId = generateTestId() } = fields;
  return {
    ...METADATA,
    id: `${reason}:${refId}`,
    amount: 10,
    reason,
    refId,
    earnedOn: TODAY,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildOwnedItem(fields: Partial<OwnedItem> = {}): OwnedItem {
  return { ...METADATA, id: "first-step", acquiredAt: TIMESTAMP, ...fields };
}

export function buildSessionInput(fields: Partial<SessionInput> = {}): SessionInput {
  return {
    material: { id: MATERIAL_ID },
    studyDate: TODAY,
    minutes: 30,
    note: "",
    scheduleReviews: true,
    ...fields,
  };
}

/** A new account in Tokyo, with `records` added. */
export function buildTables(
  records: { readonly [Entity in EntityName]?: readonly EntityRecord<Entity>[] } = {},
): Tables {
  const changes = ENTITY_NAMES.flatMap((entity) =>
    (records[entity] ?? []).map((record) => ({ entity, record }) as RecordChange),
  );
  return applyChanges(createInitialTables(LOCALE), changes);
}

/** An account with the default material and one session for each date. */
export function buildStudyLog(minutesByDate: Record<LocalDate, number>): Tables {
  return buildTables({
    material: [buildMaterial()],
    studySession: Object.entries(minutesByDate).map(([studyDate, minutes]) =>
      buildSession({ studyDate, minutes }),
    ),
  });
}

/** An account with the default material and one session, whose tasks are stages 1, 2 and so on. */
export function buildReviewLog(
  tasks: readonly Partial<ReviewTask>[],
  sessionFields: Partial<StudySession> = {},
): Tables {
  const session = buildSession(sessionFields);
  return buildTables({
    material: [buildMaterial()],
    studySession: [session],
    reviewTask: tasks.map((fields, index) =>
      buildReviewTask({ sessionId: session.id, stage: index + 1, ...fields }),
    ),
  });
}
