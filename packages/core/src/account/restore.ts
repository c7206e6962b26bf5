import { isUnauthorized, type Credentials, type EmailCode } from "../api";
import { applyChanges } from "../records";
import { createErasedState, type StoreState } from "../store";
import {
  assignRecordsToAccount,
  fetchPages,
  runAuthenticated,
  type SyncDependencies,
} from "../sync";

/** False for the address that this device last had: its records are merged, not replaced. */
export function wouldReplaceData({ account }: StoreState, email: string): boolean {
  return account.lastEmail !== email;
}

/** Returns the restore operation, which remembers a redeemed code until its download succeeds. */
export function createRestore(dependencies: SyncDependencies): (input: EmailCode) => Promise<void> {
  const { store, api, credentialStore } = dependencies;
  const redeemedByEmail = new Map<string, Credentials>();

  async function redeemCode(input: EmailCode): Promise<Credentials> {
    const credentials =
      redeemedByEmail.get(input.email) ??
      (await runAuthenticated(dependencies, (context) => api.restoreAccount(context, input)));
    redeemedByEmail.set(input.email, credentials);
    return credentials;
  }

  async function switchAccount(credentials: Credentials, email: string): Promise<void> {
    const current = await credentialStore.load();
    // The address may be linked to this very account without the device knowing it yet.
    const keepsData =
      credentials.userId === current?.userId || !wouldReplaceData(store.getState(), email);
    const downloadedState = keepsData ? null : await downloadState(dependencies, credentials);

    await credentialStore.save(current ? [current, credentials] : [credentials]);
    // This commit is the switch: its `userId` selects the new credentials.
    const state = downloadedState ?? assignRecordsToAccount(store.getState(), credentials.userId);
    const account = { ...state.account, email, lastEmail: email };
    const notices = state.notices.filter((notice) => notice.type !== "restoreOffered");
    store.commit({ ...state, account, notices });
    await credentialStore.save([credentials]);
  }

  return async function restoreAccount(input) {
    try {
      await switchAccount(await redeemCode(input), input.email);
      redeemedByEmail.clear();
    } catch (error) {
      if (isUnauthorized(error)) redeemedByEmail.clear();
      throw error;
    }
  };
}

async function downloadState(
  { store, api, clock, getDeviceDefaults }: SyncDependencies,
  credentials: Credentials,
): Promise<StoreState> {
  const { changes, cursor } = await fetchPages(api, { credentials }, { since: null, changes: [] });
  const state = createErasedState(store.getState(), getDeviceDefaults());
  return {
    ...state,
    tables: applyChanges(state.tables, changes),
    account: { ...state.account, userId: credentials.userId, cursor, lastSyncedAt: clock.now() },
  };
}
