import type { Credentials } from "../api";
import type { Store } from "../store";

/** One secret string in the keychain. Any call may reject while the device is locked. */
export interface TokenStore {
  get(): Promise<string | null>;
  set(value: string): Promise<void>;
  remove(): Promise<void>;
}

export interface CredentialStore {
  /** Resolves to the credentials to sync with, or to null if the device must register. */
  load(): Promise<Credentials | null>;
  /** Replaces the stored credentials. A restore passes two: the current ones, then the next. */
  save(credentials: readonly Credentials[]): Promise<void>;
}

/**
 * The keychain and the records cannot be written in one transaction. So during a restore the
 * keychain holds both accounts, and the `userId` that commits with the records selects one.
 * Likewise, a deletion commits `deletedUserId`. The next `load` removes what is not selected.
 */
export function createCredentialStore(tokenStore: TokenStore, store: Store): CredentialStore {
  function save(credentials: readonly Credentials[]): Promise<void> {
    return tokenStore.set(JSON.stringify(credentials));
  }

  async function load(): Promise<Credentials | null> {
    const stored = JSON.parse((await tokenStore.get()) ?? "[]") as Credentials[];
    const { userId, deletedUserId } = store.getState().account;
    const candidates = stored.filter((credentials) => credentials.userId !== deletedUserId);
    // Nothing matches after a reinstall, which the iOS keychain outlives.
    const selected = candidates.find((candidate) => candidate.userId === userId) ?? candidates[0];

    if (selected && stored.length > 1) await save([selected]);
    if (!selected && stored.length > 0) await tokenStore.remove();
    return selected ?? null;
  }

  return { load, save };
}
