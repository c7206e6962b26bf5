import { areTimeZonesEquivalent } from "@fukuro/core/settings";
import type { Notice } from "@fukuro/core/store";
import { useEffect, useMemo } from "react";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { useStoreState } from "~/hooks/use-client";
import { useServices } from "~/hooks/use-services";
import { type TimeZones, useTimeZones } from "~/hooks/use-time-zones";

/** A sheet that the app opens by itself. */
export type Prompt = Notice | { type: "timeZoneChanged"; timeZones: TimeZones };

/** Asks once for each new device zone. */
function useTimeZonePrompt(): Prompt | null {
  const { clock } = useServices();
  const { updateDeviceState } = useStoreActions();
  const timeZones = useTimeZones();
  const { deviceTimeZone, isMismatched } = timeZones;
  const acknowledgedTimeZone = useStoreState((state) => state.deviceState.acknowledgedTimeZone);
  const isNewZone = useMemo(
    () =>
      acknowledgedTimeZone === null ||
      !areTimeZonesEquivalent(acknowledgedTimeZone, deviceTimeZone, clock.now()),
    [acknowledgedTimeZone, deviceTimeZone, clock],
  );

  // A device that has not moved must not ask when another device changes the account's zone.
  useEffect(() => {
    if (isNewZone && !isMismatched) updateDeviceState({ acknowledgedTimeZone: deviceTimeZone });
  }, [isNewZone, isMismatched, deviceTimeZone, updateDeviceState]);

  return useMemo(
    () => (isNewZone && isMismatched ? { type: "timeZoneChanged", timeZones } : null),
    [isNewZone, isMismatched, timeZones],
  );
}

/** Returns the same object until that prompt has been answered. */
export function useNextPrompt(): Prompt | null {
  const notice = useStoreState((state) => state.notices[0]);
  const timeZonePrompt = useTimeZonePrompt();
  return notice ?? timeZonePrompt;
}
