import { createStore, type StoreApi } from "zustand/vanilla";

import {
  isServerUnavailable,
  toRequestError,
  type RequestContext,
  type RequestError,
} from "../api";
import { MS_PER_SECOND } from "../dates";
import { selectPendingChangeCount, type StoreState } from "../store";
import { runAuthenticated, type AuthenticationDependencies } from "./authentication";
import { getRetryDelayMs } from "./backoff";
import { createLiveSocket, type OpenSocket } from "./live-socket";
import { createOperationQueue } from "./operation-queue";
import { createPushTokenUploader } from "./push-token";
import { syncRecords, type RecordSyncDependencies } from "./sync-records";

/** Lets the screen render a save first, and joins a burst of taps into one request. */
const DEBOUNCE_DELAY_MS = 250;

export interface Connectivity {
  /** False only when the device is certainly offline, because no request is made then. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface SyncStatus {
  readonly isSyncing: boolean;
  /** True without a connection, and while the server is unreachable or failing. */
  readonly isOffline: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  readonly error: RequestError | null;
}

export interface SyncDependencies extends AuthenticationDependencies, RecordSyncDependencies {
  readonly openSocket: OpenSocket;
  readonly connectivity: Connectivity;
}

export interface SyncService {
  readonly status: Omit<StoreApi<SyncStatus>, "setState">;
  /** For the foreground: syncs now, then on each change, reconnection and live signal. */
  start(): void;
  /** For the background: makes one last attempt to send the queue, and ends all other activity. */
  stop(): void;
  /** Never rejects: a failure shows in `status`. */
  syncNow(): Promise<void>;
}

export interface SyncEngine extends SyncService {
  /** Runs `operation` while no sync runs. Rejects with a `RequestError`. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  setPushToken(pushToken: string | null): void;
}

/** Decides when to sync. `syncRecords` decides what a sync does. */
export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { store, api, connectivity, openSocket } = dependencies;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: !connectivity.isOnline(),
    error: null,
  }));
  const operations = createOperationQueue(attemptSync);
  const pushTokenUploader = createPushTokenUploader(store, api);
  const liveSocket = createLiveSocket({
    url: api.liveSocketUrl,
    openSocket,
    onCursor: handleLiveCursor,
    // An opened socket may have missed signals, and a closed one may mean a deleted account.
    onConnectionChange: () => scheduleSync(0),
  });
  let isStarted = false;
  let unsubscribeFunctions: (() => void)[] = [];
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let deferredCursor: string | null = null;

  function scheduleSync(delayMs: number): void {
    clearTimeout(syncTimer);
    if (isStarted) syncTimer = setTimeout(operations.runSync, delayMs);
  }

  async function attemptSync(signal: AbortSignal): Promise<void> {
    clearTimeout(syncTimer);
    if (!connectivity.isOnline()) return handleDisconnection();

    status.setState({ isSyncing: true });
    try {
      await runAuthenticated(dependencies, syncAccount, signal);
      failureCount = 0;
      reportOutcome(null);
      if (deferredCursor !== null) handleLiveCursor(deferredCursor);
    } catch (error) {
      if (signal.aborted) status.setState({ isSyncing: false });
      else handleFailure(toRequestError(error));
    }
  }

  async function syncAccount(context: RequestContext): Promise<void> {
    await syncRecords(dependencies, context);
    if (isStarted) liveSocket.connect(context.credentials.token);
    await pushTokenUploader.uploadPushToken(context);
  }

  function reportOutcome(error: RequestError | null): void {
    const isOffline = !connectivity.isOnline() || (error !== null && isServerUnavailable(error));
    status.setState({ isSyncing: false, isOffline, error });
  }

  function handleFailure(error: RequestError): void {
    failureCount += 1;
    reportOutcome(error);
    const retryAfterMs = (error.retryAfterSeconds ?? 0) * MS_PER_SECOND;
    scheduleSync(Math.max(getRetryDelayMs(failureCount), retryAfterMs));
  }

  /** The signal for this device's own write can arrive before the response, so it is deferred. */
  function handleLiveCursor(cursor: string): void {
    const { isSyncing } = status.getState();
    deferredCursor = isSyncing ? cursor : null;
    if (!isSyncing && cursor !== store.getState().account.cursor) scheduleSync(0);
  }

  function handleStoreChange(state: StoreState, previous: StoreState): void {
    // The retry that is already scheduled sends the change after `Retry-After`.
    if (status.getState().error?.retryAfterSeconds) return;
    const hasSaved = state.tables !== previous.tables && state.queue !== previous.queue;
    if (hasSaved && selectPendingChangeCount(state) > 0) scheduleSync(DEBOUNCE_DELAY_MS);
  }

  function handleConnectivityChange(): void {
    if (!connectivity.isOnline()) handleDisconnection();
    else if (status.getState().isOffline) syncWithoutBackoff();
  }

  function handleDisconnection(): void {
    liveSocket.disconnect();
    status.setState({ isOffline: true });
  }

  function syncWithoutBackoff(): void {
    failureCount = 0;
    void operations.runSync();
  }

  function start(): void {
    if (isStarted) return;
    isStarted = true;
    unsubscribeFunctions = [
      store.subscribe(handleStoreChange),
      connectivity.subscribe(handleConnectivityChange),
    ];
    syncWithoutBackoff();
  }

  function stop(): void {
    if (!isStarted) return;
    isStarted = false;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearTimeout(syncTimer);
    liveSocket.disconnect();
    // Tomorrow's reminder needs the session that was saved just before the app was closed.
    if (selectPendingChangeCount(store.getState()) > 0) void operations.runSync();
  }

  async function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operations.runExclusive(operation);
    } catch (error) {
      throw toRequestError(error);
    } finally {
      scheduleSync(0);
    }
  }

  function setPushToken(pushToken: string | null): void {
    pushTokenUploader.setPushToken(pushToken);
    scheduleSync(0);
  }

  return { status, start, stop, syncNow: operations.runSync, runExclusive, setPushToken };
}
