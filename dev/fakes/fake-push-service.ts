import type { PushPermission, PushService } from "~/services/types";

export interface FakePushService extends PushService {
  /** How often the permission dialog has been shown. */
  getDialogCount(): number;
  /** Changes the permission, as the device's settings do. */
  setPermission(permission: PushPermission): void;
  rotateToken(token: string): void;
  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(): void;
}

/** `dialogAnswer` is the permission that the user chooses in the dialog. */
export function createFakePushService(
  initialToken: string,
  dialogAnswer: PushPermission = "granted",
): FakePushService {
  const tokenListeners = new Set<(token: string) => void>();
  const tapListeners = new Set<() => void>();
  let token = initialToken;
  let permission: PushPermission = "undetermined";
  let dialogCount = 0;
  let hasLaunchTap = false;

  return {
    async register() {
      if (permission !== "granted") {
        dialogCount += 1;
        permission = dialogAnswer;
      }
      return permission === "granted" ? token : null;
    },
    getPermission: async () => permission,
    async openSettings() {
      permission = "granted";
    },
    subscribeToToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    subscribeToTap(listener) {
      if (hasLaunchTap) listener();
      hasLaunchTap = false;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getDialogCount: () => dialogCount,
    setPermission(value) {
      permission = value;
    },
    rotateToken(value) {
      token = value;
      for (const listener of tokenListeners) listener(value);
    },
    tapNotification() {
      hasLaunchTap = tapListeners.size === 0;
      for (const listener of tapListeners) listener();
    },
  };
}
