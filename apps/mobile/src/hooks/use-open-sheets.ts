import { useEffect } from "react";
import { create } from "zustand";

const useOpenSheetCount = create(() => 0);

/** Counts the calling component as an open sheet while it is mounted. */
export function useTrackOpenSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
