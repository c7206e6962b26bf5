import type { SaveSessionResult } from "@fukuro/core/actions";
import { selectShouldCelebrate } from "@fukuro/core/store";
import { useSegments } from "expo-router";
import { createContext, type PropsWithChildren, type ReactElement, useState } from "react";

import { useIsPromptOpen } from "~/components/prompts/prompt-provider";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { useClient, useStoreState } from "~/hooks/use-client";
import { useRequiredContext } from "~/hooks/use-required-context";
import { useToday } from "~/hooks/use-today";

import { CelebrationSheet } from "./celebration-sheet";

/** Opens the celebration sheet if the save is a milestone, and returns whether it is. */
type CelebrateSave = (result: SaveSessionResult) => boolean;

const CelebrationContext = createContext<CelebrateSave | null>(null);

export function useCelebrateSave(): CelebrateSave {
  return useRequiredContext(CelebrationContext, "CelebrationProvider");
}

export function CelebrationProvider({ children }: PropsWithChildren): ReactElement {
  const { store } = useClient();
  const { updateDeviceState } = useStoreActions();
  const today = useToday();
  const titleIds = useStoreState((state) => state.deviceState.uncelebratedTitleIds);
  const [saveResult, setSaveResult] = useState<SaveSessionResult | null>(null);
  // A native modal would cover the sheet, so the sheet waits until the form has closed.
  const isFormOpen = useSegments()[0] === "(modals)";
  const isPromptOpen = useIsPromptOpen();

  function celebrateSave(result: SaveSessionResult): boolean {
    // The save has just changed the store, so `titleIds` is one render behind.
    if (!selectShouldCelebrate(store.getState(), result, today)) return false;

    if (result.hasCrossedDailyGoal) updateDeviceState({ goalCelebratedOn: today });
    setSaveResult(result);
    return true;
  }

  function handleDismiss(): void {
    setSaveResult(null);
    updateDeviceState({ uncelebratedTitleIds: [] });
  }

  return (
    <CelebrationContext value={celebrateSave}>
      {children}
      {!isFormOpen && !isPromptOpen && (saveResult !== null || titleIds.length > 0) && (
        <CelebrationSheet saveResult={saveResult} titleIds={titleIds} onDismiss={handleDismiss} />
      )}
    </CelebrationContext>
  );
}
