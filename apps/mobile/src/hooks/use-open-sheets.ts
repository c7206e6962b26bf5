import { createContext, useEffect } from "react";
import { type StoreApi, useStore } from "zustand";

import { useRequiredContext } from "./use-required-context";

export const OpenSheetCountContext = createContext<StoreApi<number> | null>(null);

function useOpenSheetCountStore(): StoreApi<number> {
  return useRequiredContext(OpenSheetCountContext, "SheetProvider");
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useTrackOpenSheet(): void {
  const store = useOpenSheetCountStore();
  useEffect(() => {
    store.setState((count) => count + 1);
    return () => store.setState((count) => count - 1);
  }, [store]);
}

/** Returns whether the nearest `SheetProvider` shows a sheet. */
export function useIsSheetOpen(): boolean {
  return useStore(useOpenSheetCountStore(), (count) => count > 0);
}
