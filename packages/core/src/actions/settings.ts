import type { EntityData, ExamTarget } from "../records";
import { selectPreferences, selectProfile, type DailyGoalInput } from "../settings";
import { createUpsert } from "./changes";
import type { Action } from "./types";

export const updatePreferences: Action<Partial<EntityData<"preferences">>> = (
  tables,
  fields,
  { now },
) => {
  const preferences = { ...selectPreferences(tables), ...fields };
  return { changes: [createUpsert(tables, "preferences", preferences, now)], result: undefined };
};

export const updateProfile: Action<Partial<EntityData<"profile">>> = (tables, fields, { now }) => {
  const profile = { ...selectProfile(tables), ...fields };
  return { changes: [createUpsert(tables, "profile", profile, now)], result: undefined };
};

export const setDailyGoal: Action<DailyGoalInput> = (tables, { dailyGoalMinutes }, context) =>
  updateProfile(tables, { dailyGoalMinutes }, context);

/** Null removes the target. */
export const setExamTarget: Action<ExamTarget | null> = (tables, examTarget, context) =>
  updateProfile(tables, { examTarget }, context);
