import {
  getElapsedMs,
  getNextTickDelayMs,
  isTimerRunning,
  type TimerState,
} from "@fukuro/core/timer";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useIsForeground } from "~/hooks/use-is-foreground";
import { useServices } from "~/hooks/use-services";

/**
 * Renders its caller once a second while `timer` runs and its screen is visible, so call it in the
 * smallest component that shows the time.
 */
export function useElapsedMs(timer: TimerState | null): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      if (!timer || !isTimerRunning(timer) || !isForeground) return;
      let timeoutId: ReturnType<typeof setTimeout>;

      const handleTick = (): void => {
        const tickTime = clock.now();
        setNow(tickTime);
        timeoutId = setTimeout(handleTick, getNextTickDelayMs(timer, tickTime));
      };

      handleTick();
      return () => clearTimeout(timeoutId);
    }, [clock, isForeground, timer]),
  );

  return timer ? getElapsedMs(timer, now) : 0;
}
