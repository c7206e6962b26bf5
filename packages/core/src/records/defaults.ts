import { applyChanges } from "./tables";
import type { EntityName, Preferences, Profile, RecordMetadata, Table, Tables } from "./types";

/** The id of an account's only preferences record and only profile record. */
export const SINGLETON_ID = "me";

export type DeviceLocale = Pick<Preferences, "timeZone" | "language">;

/** Defaults date from the Unix epoch, so that an edit from any device beats them. */
const DEFAULT_METADATA: RecordMetadata = {
  id: SINGLETON_ID,
  updatedAt: new Date(0).toISOString(),
  deletedAt: null,
};

export const DEFAULT_PROFILE: Profile = {
  ...DEFAULT_METADATA,
  equippedAvatarId: null,
  equippedTitleId: null,
  dailyGoalMinutes: 30,
  examTarget: null,
};

export const EMPTY_TABLES: Readonly<Record<EntityName, Table<never>>> = {
  preferences: {},
  profile: {},
  material: {},
  studySession: {},
  reviewTask: {},
  scoreRecord: {},
  coinEntry: {},
  ownedItem: {},
};

export function createDefaultPreferences({ timeZone, language }: DeviceLocale): Preferences {
  return {
    ...DEFAULT_METADATA,
    timeZone,
    reminderTime: "19:00",
    pushEnabled: true,
    emailEnabled: false,
    language,
  };
}

/** The tables of a new account. Selectors and actions require the two records that it holds. */
export function createInitialTables(locale: DeviceLocale): Tables {
  return applyChanges(EMPTY_TABLES, [
    { entity: "preferences", record: createDefaultPreferences(locale) },
    { entity: "profile", record: DEFAULT_PROFILE },
  ]);
}
