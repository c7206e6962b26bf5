import { hasErrorCode, isUnauthorized } from "../api";
import type { ApiClient, Credentials, RequestContext } from "../api";
import { getFixedOffsetTimeZone } from "../dates";
import type { DeviceLocale } from "../records";
import { selectPreferences, selectTimeZone } from "../settings";
import { addNotice, createErasedState, type Clock, type Store, type StoreState } from "../store";
import type { CredentialStore } from "./credential-store";
import { assignRecordsToAccount } from "./full-upload";

export interface AuthenticationDependencies {
  readonly store: Store;
  readonly api: ApiClient;
  readonly credentialStore: CredentialStore;
  readonly clock: Clock;
  readonly getDeviceDefaults: () => DeviceLocale;
}

/**
 * Runs `operation` with the device's credentials. If there are none, or the server refuses them,
 * it registers a new account and runs `operation` with that one. Calls must not overlap.
 */
export async function runAuthenticated<Result>(
  dependencies: AuthenticationDependencies,
  operation: (context: RequestContext) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const { store, credentialStore } = dependencies;
  const credentials = await credentialStore.load();
  if (credentials) {
    try {
      return await operation({ credentials, signal });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      // After a reinstall, the records are new and never belonged to the token's account.
      const ownsRecords = store.getState().account.userId === credentials.userId;
      if (error.code === "account_deleted" && ownsRecords) {
        const state = createStateAfterDeletion(dependencies, credentials.userId);
        store.commitDeletion(addNotice(state, { type: "accountDeleted" }));
      }
    }
  }
  return operation({ credentials: await registerAccount(dependencies, signal), signal });
}

export function createStateAfterDeletion(
  { store, getDeviceDefaults }: AuthenticationDependencies,
  deletedUserId: string | null,
): StoreState {
  const state = createErasedState(store.getState(), getDeviceDefaults());
  return { ...state, account: { ...state.account, deletedUserId } };
}

async function registerAccount(
  { store, api, credentialStore, clock, getDeviceDefaults }: AuthenticationDependencies,
  signal?: AbortSignal,
): Promise<Credentials> {
  const { tables } = store.getState();
  const { timeZone, language } = selectPreferences(tables);
  const credentials = await api
    .createAccount({ timeZone, language }, signal)
    .catch((error: unknown) => {
      if (!hasErrorCode(error, "invalid_request")) throw error;
      // The server lacks the zone's name. Its offset keeps dates and reminders in local time.
      const supportedZone = selectTimeZone(tables, getDeviceDefaults().timeZone);
      const offsetZone = getFixedOffsetTimeZone(clock.now(), supportedZone);
      return api.createAccount({ timeZone: offsetZone, language }, signal);
    });
  await credentialStore.save([credentials]);
  store.commit(assignRecordsToAccount(store.getState(), credentials.userId));
  return credentials;
}
