import { getLocalDate, getNextMidnight } from "@fukuro/core/dates";
import { selectTimeZone } from "@fukuro/core/settings";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useSyncExternalStore,
} from "react";

import { useSelector } from "~/hooks/use-client";
import { subscribeToAppState } from "~/hooks/use-is-foreground";
import { useServices } from "~/hooks/use-services";
import { TodayContext } from "~/hooks/use-today";

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, getDeviceDefaults } = useServices();
  const timeZone = useSelector(selectTimeZone, getDeviceDefaults().timeZone);

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      let midnightTimeoutId: ReturnType<typeof setTimeout> | undefined;

      function refreshDate(): void {
        const now = clock.now();
        clearTimeout(midnightTimeoutId);
        midnightTimeoutId = setTimeout(refreshDate, getNextMidnight(now, timeZone) - now);
        onChange();
      }

      refreshDate();
      // Timers do not run while the app is suspended.
      const unsubscribe = subscribeToAppState(refreshDate);
      return () => {
        clearTimeout(midnightTimeoutId);
        unsubscribe();
      };
    },
    [clock, timeZone],
  );
  const today = useSyncExternalStore(subscribeToDate, () => getLocalDate(clock.now(), timeZone));

  return <TodayContext value={today}>{children}</TodayContext>;
}
