import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** iOS's `inactive` state, as under a permission dialog, counts as the foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
