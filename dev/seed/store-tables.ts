import type { Tables } from "@fukuro/core/records";
import { listAllChanges, openStore, type StoreDependencies } from "@fukuro/core/store";

/** Saves and queues every record of `tables`, as if the user had made them and seen their titles. */
export function storeTables(dependencies: StoreDependencies, tables: Tables): void {
  const store = openStore(dependencies);
  store.dispatch(() => ({ changes: listAllChanges(tables), result: undefined }), undefined);
  store.updateDeviceState({ uncelebratedTitleIds: [] });
}
