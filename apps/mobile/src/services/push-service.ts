import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { createI18n } from "~/lib/i18n";

import { getDeviceDefaults } from "./device-locale";
import type { PushService } from "./types";

/** The server addresses its Android pushes to this channel. */
const CHANNEL_ID = "reminders";

function formatToken({ type, data }: Notifications.DevicePushToken): string {
  return `${type}:${data}`;
}

async function register(): Promise<string | null> {
  // Android 13 shows no permission dialog until a channel exists. iOS ignores this call.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: createI18n(getDeviceDefaults().language).t("shell.notificationChannel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? formatToken(await Notifications.getDevicePushTokenAsync()) : null;
}

function subscribeToTap(listener: () => void): () => void {
  function handleTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  if (Notifications.getLastNotificationResponse()) handleTap();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  return () => subscription.remove();
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    register,
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    openSettings: () => Linking.openSettings(),
    subscribeToToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(formatToken(token)),
      );
      return () => subscription.remove();
    },
    subscribeToTap,
  };
}
