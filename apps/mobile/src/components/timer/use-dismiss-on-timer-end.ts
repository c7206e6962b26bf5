import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/**
 * Returns to Home once the timer has been saved or discarded. It waits for the focus, because
 * Save clears the timer while the session form is still the top route.
 */
export function useDismissOnTimerEnd(hasTimer: boolean): void {
  const hadTimerRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hadTimerRef.current && !hasTimer) router.dismissTo("/");
      hadTimerRef.current = hasTimer;
    }, [hasTimer]),
  );
}
