import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { openHome } from "~/lib/navigation";

import { useClient, useSyncStatus } from "./use-client";
import { useIsForeground } from "./use-is-foreground";
import { usePushPermission } from "./use-push-permission";
import { useServices } from "./use-services";

const REGISTRATION_RETRY_COUNT = 5;

/** Asks for permission once, keeps the server's push token current, and opens Home on a tap. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const { store, account } = useClient();
  const isForeground = useIsForeground();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data: permission, refetch: refetchPermission } = usePushPermission();

  async function getPushToken(): Promise<string | null> {
    // Android reports `denied` before the first request too, so only this flag marks a refusal.
    if (!store.getState().deviceState.hasRequestedPushPermission) {
      store.updateDeviceState({ hasRequestedPushPermission: true });
      return push.register();
    }
    return (await push.getPermission()) === "denied" ? null : push.register();
  }

  const { mutate: refreshPushToken } = useMutation({
    mutationFn: getPushToken,
    onSuccess: (pushToken) => account.setPushToken(pushToken),
    onSettled: () => refetchPermission(),
    retry: REGISTRATION_RETRY_COUNT,
  });

  // The permission can change in the background, and the platform issues no token while offline.
  useEffect(() => {
    if (isForeground) refreshPushToken();
  }, [isForeground, isOffline, refreshPushToken]);

  // An account has one token, so a device without permission must not replace another's.
  useEffect(() => {
    if (permission !== "granted") return;
    return push.subscribeToToken(account.setPushToken);
  }, [push, account, permission]);

  useEffect(() => push.subscribeToTap(openHome), [push]);
}
