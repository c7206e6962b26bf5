import { getLocalDate, getNextMidnight } from "@fukuro/core/dates";
import { selectTimeZone } from "@fukuro/core/settings";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useSyncExternalStore,
} from "react";
import { AppState } from "react-native";

import { useSelector } from "~/hooks/use-client";
import { useServices } from "~/hooks/use-services";
import { TodayContext } from "~/hooks/use-today";

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, getDeviceDefaults } = useServices();
  const timeZone = useSelector(selectTimeZone, getDeviceDefaults().timeZone);

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      let midnightTimer: ReturnType<typeof setTimeout> | undefined;

      function refreshDate(): void {
        const now = clock.now();
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshDate, getNextMidnight(now, timeZone) - now);
        onChange();
      }

      refreshDate();
      // Timers do not run while the app is suspended.
      const subscription = AppState.addEventListener("change", refreshDate);
      return () => {
        clearTimeout(midnightTimer);
        subscription.remove();
      };
    },
    [clock, timeZone],
  );
  const today = useSyncExternalStore(subscribeToDate, () => getLocalDate(clock.now(), timeZone));

  return <TodayContext value={today}>{children}</TodayContext>;
}
