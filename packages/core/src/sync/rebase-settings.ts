import { applyChanges, createDefaultPreferences, DEFAULT_PROFILE } from "../records";
import type { DeviceLocale, RecordChange } from "../records";
import { selectPreferences, selectProfile } from "../settings";
import type { StoreState } from "../store";

/**
 * Until an existing account's first download, settings are edited on the defaults. This moves those
 * edits onto the account's records in `serverChanges`, so that they reset no other field.
 */
export function rebaseSettings(
  state: StoreState,
  serverChanges: readonly RecordChange[],
  locale: DeviceLocale,
): StoreState {
  const { tables } = state;
  const changes = serverChanges.flatMap(({ entity, record }): RecordChange[] => {
    if (entity === "preferences") {
      const edits = getChangedFields(createDefaultPreferences(locale), selectPreferences(tables));
      return [{ entity, record: { ...record, ...edits } }];
    }
    if (entity === "profile") {
      const edits = getChangedFields(DEFAULT_PROFILE, selectProfile(tables));
      return [{ entity, record: { ...record, ...edits } }];
    }
    return [];
  });
  return { ...state, tables: applyChanges(tables, changes) };
}

function getChangedFields<Fields extends object>(base: Fields, edited: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in edited) {
    if (edited[name] !== base[name]) changedFields[name] = edited[name];
  }
  return changedFields;
}
