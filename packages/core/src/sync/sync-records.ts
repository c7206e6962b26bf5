import { hasErrorCode, type ApiClient, type RequestContext } from "../api";
import type { DeviceLocale } from "../records";
import { addNotice } from "../store";
import type { Clock, Store, StoreState } from "../store";
import { applySyncResult } from "./apply-result";
import { fetchPages } from "./fetch-pages";
import { enqueueAllRecords } from "./full-upload";
import { rebaseSettings } from "./rebase-settings";
import { selectBatch } from "./select-batch";
import { encodeChange } from "./wire-format";

/** The most changes that the server accepts in one request. */
const MAX_BATCH_SIZE = 500;

export interface RecordSyncDependencies {
  readonly store: Store;
  readonly api: ApiClient;
  readonly clock: Clock;
  readonly getDeviceDefaults: () => DeviceLocale;
  /** Defaults to the server's limit. */
  readonly maxBatchSize?: number;
}

/** Exchanges changes with the server until the queue is empty. Each batch commits on its own. */
export async function syncRecords(
  dependencies: RecordSyncDependencies,
  context: RequestContext,
): Promise<void> {
  const { store } = dependencies;
  try {
    await drainQueue(dependencies, context);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_invalid")) throw error;
    store.commit(enqueueAllRecords(store.getState()));
    await drainQueue(dependencies, context);
  }
}

async function drainQueue(
  { store, api, clock, getDeviceDefaults, maxBatchSize = MAX_BATCH_SIZE }: RecordSyncDependencies,
  context: RequestContext,
): Promise<void> {
  // With a token that outlived the stored data, nothing is sent before the account is downloaded.
  let batch = isUnassigned(store.getState()) ? [] : selectBatch(store.getState(), maxBatchSize);
  do {
    const since = store.getState().account.cursor;
    const result = await fetchPages(api, context, { since, changes: batch.map(encodeChange) });

    // The state is read again, because the user may have saved during the request.
    let state = store.getState();
    if (isUnassigned(state)) state = rebaseSettings(state, result.changes, getDeviceDefaults());
    state = applyEmail(applySyncResult(state, batch, result), result.email);
    const { userId } = context.credentials;
    store.commit({
      ...state,
      account: { ...state.account, userId, cursor: result.cursor, lastSyncedAt: clock.now() },
    });
    batch = selectBatch(store.getState(), maxBatchSize);
  } while (batch.length > 0);
}

/** True while the records belong to no account. Registration assigns them before any sync. */
function isUnassigned({ account }: StoreState): boolean {
  return account.userId === null;
}

function applyEmail(state: StoreState, email: string | null): StoreState {
  const { account } = state;
  const nextState = {
    ...state,
    account: { ...account, email, lastEmail: email ?? account.lastEmail },
  };
  // An address is never unlinked, so losing it means that the device lost its account.
  return account.email !== null && email === null
    ? addNotice(nextState, { type: "restoreOffered", email: account.email })
    : nextState;
}
