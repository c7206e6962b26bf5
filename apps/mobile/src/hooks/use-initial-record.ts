import { type EntityName, type EntityRecord, findLiveRecord } from "@fukuro/core/records";
import { useState } from "react";

import { useClient } from "./use-client";

/** Returns the record as it was at mount, so that a sync cannot reset or close the form that edits it. */
export function useInitialRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | undefined,
): EntityRecord<Entity> | undefined {
  const { store } = useClient();
  const [record] = useState(() =>
    id ? findLiveRecord(store.getState().tables, entity, id) : undefined,
  );
  return record;
}
