import { isSupportedTimeZone } from "@fukuro/core/dates";
import { areTimeZonesEquivalent, selectTimeZone } from "@fukuro/core/settings";
import { useMemo, useSyncExternalStore } from "react";

import { useSelector } from "./use-client";
import { subscribeToAppState } from "./use-is-foreground";
import { useServices } from "./use-services";

export interface TimeZones {
  accountTimeZone: string;
  deviceTimeZone: string;
  /** Whether switching the account to the device's zone would change any date or time. */
  isMismatched: boolean;
}

/** The device's zone is read again on each return to the foreground. */
export function useTimeZones(): TimeZones {
  const { clock, getDeviceDefaults } = useServices();
  const deviceTimeZone = useSyncExternalStore(
    subscribeToAppState,
    () => getDeviceDefaults().timeZone,
  );
  const accountTimeZone = useSelector(selectTimeZone, deviceTimeZone);

  return useMemo(() => {
    const isMismatched =
      isSupportedTimeZone(deviceTimeZone) &&
      !areTimeZonesEquivalent(accountTimeZone, deviceTimeZone, clock.now());
    return { accountTimeZone, deviceTimeZone, isMismatched };
  }, [accountTimeZone, deviceTimeZone, clock]);
}
