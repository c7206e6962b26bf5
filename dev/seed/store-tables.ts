import {
  ENTITY_NAMES,
  type EntityRecord,
  listRecords,
  type RecordChange,
  type Tables,
} from "@fukuro/core/records";
import { openStore, type StoreDependencies } from "@fukuro/core/store";

/** Saves and queues every record of `tables`, as if the user had made them and seen their titles. */
export function storeTables(dependencies: StoreDependencies, tables: Tables): void {
  const changes = ENTITY_NAMES.flatMap((entity) =>
    listRecords<EntityRecord>(tables[entity]).map((record) => ({ entity, record }) as RecordChange),
  );
  const store = openStore(dependencies);
  store.dispatch(() => ({ changes, result: undefined }), undefined);
  store.updateDeviceState({ uncelebratedTitleIds: [] });
}
