import type { LocalDate } from "../dates";
import { type MaterialInput, selectMaterialByName } from "../materials";
import { selectDailyGoalProgress } from "../progress";
import { findLiveRecord, findRecord, isLive } from "../records";
import type { Material, RecordChange, StudySession, Tables } from "../records";
import { hasReachedCoinCap, SESSION_COINS } from "../rewards";
import type { SessionInput } from "../sessions";
import { createTombstone, createUpsert } from "./changes";
import { createCoinEntry } from "./coin-entries";
import { saveMaterial } from "./materials";
import { rewriteReviewTasks } from "./session-tasks";
import type { Action } from "./types";

export interface SaveSessionInput extends SessionInput {
  /** The session to edit. Omit it to create one. */
  readonly id?: string;
}

export interface SaveSessionResult {
  readonly session: StudySession;
  readonly material: Material;
  readonly coinsEarned: number;
  /** A new session earned nothing, because the daily cap was reached. */
  readonly isCoinCapApplied: boolean;
  /** The due date of the session's first pending review that is not past. */
  readonly nextReviewDate: LocalDate | null;
  /** The account has never had another session, not even a deleted one. */
  readonly isFirstSession: boolean;
  /** This save took today's minutes from below the daily goal to at least the goal. */
  readonly hasCrossedDailyGoal: boolean;
}

/** An edit earns nothing, and restores a session that another device deleted in the meantime. */
export const saveSession: Action<SaveSessionInput, SaveSessionResult> = (
  tables,
  input,
  context,
) => {
  const { now, today } = context;
  const id = input.id ?? context.generateId();
  const previous = findRecord(tables, "studySession", id);
  const isNew = previous === undefined;
  const { changes: materialChanges, result: material } = resolveMaterial(
    tables,
    input.material,
    context,
  );

  const draft = {
    id,
    materialId: material.id,
    studyDate: input.studyDate,
    minutes: input.minutes,
    note: input.note,
    scheduleReviews: input.scheduleReviews,
    createdAt: previous?.createdAt ?? new Date(now).toISOString(),
  };
  const sessionChange = createUpsert(tables, "studySession", draft, now);
  const session = sessionChange.record;

  const taskChanges = isNew && !session.scheduleReviews ? [] : rewriteReviewTasks(tables, session);
  const reviewDates = taskChanges
    .filter(({ record }) => isLive(record) && record.status === "pending")
    .map(({ record }) => record.dueDate);

  const isRewarded = isNew && !hasReachedCoinCap(tables, today);
  const coinChanges = isRewarded
    ? [createCoinEntry(tables, { reason: "session", refId: id, amount: SESSION_COINS }, context)]
    : [];

  return {
    changes: [...materialChanges, sessionChange, ...taskChanges, ...coinChanges],
    result: {
      session,
      material,
      coinsEarned: isRewarded ? SESSION_COINS : 0,
      isCoinCapApplied: isNew && !isRewarded,
      nextReviewDate: reviewDates.find((date) => date >= today) ?? null,
      isFirstSession: Object.values(tables.studySession).every(({ length }) => length === 0),
      hasCrossedDailyGoal: crossesDailyGoal(tables, session, today),
    },
  };
};

/** Removes the session and its pending reviews. Its coins and its finished reviews stay. */
export const deleteSession: Action<{ id: string }> = (tables, { id }, { now }) => {
  const session = findLiveRecord(tables, "studySession", id);
  if (!session) return { changes: [], result: undefined };
  const tombstone = createTombstone(tables, "studySession", { ...session, note: "" }, now);
  const changes: RecordChange[] = [tombstone, ...rewriteReviewTasks(tables, tombstone.record)];
  return { changes, result: undefined };
};

const resolveMaterial: Action<SessionInput["material"], Material> = (tables, input, context) => {
  if (!("id" in input)) return findOrCreateMaterial(tables, input, context);
  const material = findRecord(tables, "material", input.id);
  if (!material) throw new Error(`Session refers to an unknown material: materialId=${input.id}`);
  return { changes: [], result: material };
};

/** A second material with the same name would split its totals, so the existing one is used. */
const findOrCreateMaterial: Action<MaterialInput, Material> = (tables, input, context) => {
  const existing = selectMaterialByName(tables, input.name);
  if (!existing) return saveMaterial(tables, input, context);
  if (existing.archived) return saveMaterial(tables, { ...existing, archived: false }, context);
  return { changes: [], result: existing };
};

function crossesDailyGoal(tables: Tables, session: StudySession, today: LocalDate): boolean {
  if (session.studyDate !== today) return false;
  const previous = findLiveRecord(tables, "studySession", session.id);
  const addedMinutes = session.minutes - (previous?.studyDate === today ? previous.minutes : 0);
  const { isReached, remainingMinutes } = selectDailyGoalProgress(tables, today);
  return !isReached && addedMinutes >= remainingMinutes;
}
