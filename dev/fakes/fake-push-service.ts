import type { PushPermission, PushService } from "~/services/types";

export interface FakePushService extends PushService {
  /** Changes the permission, as the device's settings do. */
  setPermission(permission: PushPermission): void;
  rotateToken(token: string): void;
  tapNotification(): void;
}

export function createFakePushService(
  initialToken: string,
  initialPermission: PushPermission = "granted",
): FakePushService {
  const tokenListeners = new Set<(token: string) => void>();
  const tapListeners = new Set<() => void>();
  let token = initialToken;
  let permission = initialPermission;

  return {
    register: async () => (permission === "granted" ? token : null),
    getPermission: async () => permission,
    async openSettings() {
      permission = "granted";
    },
    subscribeToToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    subscribeToTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    setPermission(value) {
      permission = value;
    },
    rotateToken(value) {
      token = value;
      for (const listener of tokenListeners) listener(value);
    },
    tapNotification() {
      for (const listener of tapListeners) listener();
    },
  };
}
