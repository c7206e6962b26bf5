import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { createI18n } from "~/lib/i18n";

import { getDeviceDefaults } from "./device-locale";
import type { PushPermission, PushService } from "./types";

/** The server addresses its Android pushes to this channel. */
const CHANNEL_ID = "reminders";

function formatToken({ type, data }: Notifications.DevicePushToken): string {
  return `${type}:${data}`;
}

/** Android also lets the user turn off one channel, which leaves the app's permission granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PushPermission> {
  // On Android 13, only `status` accounts for notifications being turned off; `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return (await isChannelBlocked()) ? "denied" : status;
}

async function register(): Promise<string | null> {
  // Android 13 shows no permission dialog until a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: createI18n(getDeviceDefaults().language).t("shell.notificationChannel"),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // A request pauses the Android activity even without a dialog, and each resume calls `register`.
  if ((await getPermission()) !== "granted") await Notifications.requestPermissionsAsync();
  if ((await getPermission()) !== "granted") return null;
  return formatToken(await Notifications.getDevicePushTokenAsync());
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
    getPermission,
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
