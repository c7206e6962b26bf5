import { type ReactElement, useDeferredValue, useState } from "react";

import { EmptyLog } from "~/components/log/empty-log";
import { LogHeader } from "~/components/log/log-header";
import { LogList } from "~/components/log/log-list";
import { MaterialFilter } from "~/components/log/material-filter";
import { useMaterialFilter } from "~/components/log/use-material-filter";
import { AddSessionButton } from "~/components/sessions/add-session-button";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { FloatingButtons } from "~/components/ui/floating-buttons";
import { Screen } from "~/components/ui/screen";

export default function LogRoute(): ReactElement {
  const { materials, materialId, setMaterialId } = useMaterialFilter();
  const [query, setQuery] = useState("");
  // The search field shows a keystroke before the list is filtered.
  const deferredQuery = useDeferredValue(query);
  const hasSessions = materials.length > 0;

  return (
    <Screen>
      <LogHeader canSearch={hasSessions} query={query} onQueryChange={setQuery} />
      <OfflineBanner />
      {hasSessions ? (
        <>
          <MaterialFilter materials={materials} materialId={materialId} onChange={setMaterialId} />
          <LogList materialId={materialId} query={deferredQuery} onMaterialChange={setMaterialId} />
          <FloatingButtons>
            <AddSessionButton materialId={materialId ?? undefined} />
          </FloatingButtons>
        </>
      ) : (
        <EmptyLog />
      )}
    </Screen>
  );
}
