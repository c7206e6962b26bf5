import type { TokenStore } from "@fukuro/core/sync";

export interface FakeTokenStore extends TokenStore {
  /** While locked, every call rejects, as the iOS keychain does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeTokenStore(): FakeTokenStore {
  let storedValue: string | null = null;
  let isLocked = false;

  function assertUnlocked(): void {
    if (isLocked) throw new Error("The token store is locked");
  }

  return {
    async get() {
      assertUnlocked();
      return storedValue;
    },
    async set(value) {
      assertUnlocked();
      storedValue = value;
    },
    async remove() {
      assertUnlocked();
      storedValue = null;
    },
    setLocked(value) {
      isLocked = value;
    },
  };
}
