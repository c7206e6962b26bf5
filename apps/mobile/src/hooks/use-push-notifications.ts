import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";

import { useClient, useSyncStatus } from "./use-client";
import { useIsForeground } from "./use-is-foreground";
import { useServices } from "./use-services";

const REGISTRATION_RETRY_COUNT = 5;

/** Asks for permission once, keeps the server's push token current, and opens Home on a tap. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const { store, account } = useClient();
  const isForeground = useIsForeground();
  const isOffline = useSyncStatus((status) => status.isOffline);

  async function getPushToken(): Promise<string | null> {
    if (!store.getState().deviceState.hasRequestedPushPermission) {
      store.updateDeviceState({ hasRequestedPushPermission: true });
      return push.register();
    }
    return (await push.getPermission()) === "granted" ? push.register() : null;
  }

  const { mutate: refreshPushToken } = useMutation({
    mutationFn: getPushToken,
    onSuccess: (pushToken) => account.setPushToken(pushToken),
    retry: REGISTRATION_RETRY_COUNT,
  });

  // The permission can change in the background, and the platform issues no token while offline.
  useEffect(() => {
    if (isForeground) refreshPushToken();
  }, [isForeground, isOffline, refreshPushToken]);

  useEffect(() => push.subscribeToToken(account.setPushToken), [push, account]);
  useEffect(() => push.subscribeToTap(() => router.dismissTo("/")), [push]);
}
