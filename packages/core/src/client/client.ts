import { createAccountService, type AccountService } from "../account";
import type { ApiClient } from "../api";
import { openStore, type Store, type StoreDependencies } from "../store";
import { createCredentialStore, createSyncEngine } from "../sync";
import type { Connectivity, OpenSocket, SyncService, TokenStore } from "../sync";

export interface ClientDependencies extends StoreDependencies {
  readonly tokenStore: TokenStore;
  readonly api: ApiClient;
  readonly openSocket: OpenSocket;
  readonly connectivity: Connectivity;
  /** The most changes in one request. Defaults to the server's limit. */
  readonly maxBatchSize?: number;
}

/** Everything that the app needs to read, change and back up a learner's records. */
export interface Client {
  readonly store: Store;
  readonly sync: SyncService;
  readonly account: AccountService;
}

/**
 * Opens the stored data, and throws a `StoredDataError` if it is newer or unreadable. Nothing
 * reaches the network before `sync.start()`.
 */
export function createClient(dependencies: ClientDependencies): Client {
  const store = openStore(dependencies);
  const credentialStore = createCredentialStore(dependencies.tokenStore, store);
  const syncDependencies = { ...dependencies, store, credentialStore };
  const sync = createSyncEngine(syncDependencies);
  return { store, sync, account: createAccountService(syncDependencies, sync) };
}
