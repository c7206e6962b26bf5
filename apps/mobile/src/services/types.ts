import type { ClientDependencies } from "@fukuro/core/client";
import type { Weekday } from "@fukuro/core/dates";

export type PushPermission = "granted" | "denied" | "undetermined";

/** Each `subscribeTo` function returns the function that unsubscribes. */
export interface PushService {
  /**
   * Asks for permission if the user has not decided yet. Resolves to `<platform>:<token>`, or to
   * null if permission is denied. Rejects if the platform cannot issue a token now.
   */
  register(): Promise<string | null>;
  getPermission(): Promise<PushPermission>;
  /** Opens the device's settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Android issues tokens whether or not permission is granted. */
  subscribeToToken(listener: (token: string) => void): () => void;
  /** Calls `listener` for each tap on a reminder, including the one that launched the app. */
  subscribeToTap(listener: () => void): () => void;
}

/** Everything outside the app's own code. An entry point builds it and passes it to `AppRoot`. */
export interface Services extends ClientDependencies {
  readonly push: PushService;
  readonly getFirstWeekday: () => Weekday;
}
