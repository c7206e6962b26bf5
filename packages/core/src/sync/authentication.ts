import { hasErrorCode, isUnauthorized } from "../api";
import type { ApiClient, Credentials, RequestContext } from "../api";
import type { DeviceLocale } from "../records";
import { selectPreferences } from "../settings";
import { addNotice, createErasedState, type Store, type StoreState } from "../store";
import type { CredentialStore } from "./credential-store";
import { assignRecordsToAccount } from "./full-upload";

export interface AuthenticationDependencies {
  readonly store: Store;
  readonly api: ApiClient;
  readonly credentialStore: CredentialStore;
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
  { store, api, credentialStore }: AuthenticationDependencies,
  signal?: AbortSignal,
): Promise<Credentials> {
  const { timeZone, language } = selectPreferences(store.getState().tables);
  const credentials = await api
    .createAccount({ timeZone, language }, signal)
    .catch((error: unknown) => {
      if (!hasErrorCode(error, "invalid_request")) throw error;
      // A zone name that the server lacks must not keep the records from being backed up.
      return api.createAccount({ timeZone: "UTC", language }, signal);
    });
  await credentialStore.save([credentials]);
  store.commit(assignRecordsToAccount(store.getState(), credentials.userId));
  return credentials;
}
