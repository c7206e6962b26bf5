import type { TokenStore } from "@fukuro/core/sync";
import * as SecureStore from "expo-secure-store";

const KEY = "credentials";
// The default level would fail the sync that runs just after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokenStore: TokenStore = {
  get: () => SecureStore.getItemAsync(KEY, OPTIONS),
  set: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
