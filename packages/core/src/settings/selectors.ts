import { isSupportedTimeZone } from "../dates";
import { findRecord, SINGLETON_ID } from "../records";
import type { EntityRecord, Preferences, Profile, Tables } from "../records";

function getSingleton<Entity extends "preferences" | "profile">(
  tables: Tables,
  entity: Entity,
): EntityRecord<Entity> {
  const record = findRecord(tables, entity, SINGLETON_ID);
  if (!record) throw new Error(`Missing singleton record: entity=${entity}`);
  return record;
}

export function selectPreferences(tables: Tables): Preferences {
  return getSingleton(tables, "preferences");
}

export function selectProfile(tables: Tables): Profile {
  return getSingleton(tables, "profile");
}

/** The zone that defines "today": the account's, unless this device's zone database lacks it. */
export function selectTimeZone(tables: Tables, deviceTimeZone: string): string {
  const { timeZone } = selectPreferences(tables);
  return [timeZone, deviceTimeZone].find(isSupportedTimeZone) ?? "UTC";
}
