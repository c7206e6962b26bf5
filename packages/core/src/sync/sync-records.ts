import { hasErrorCode, type ApiClient, type RequestContext } from "../api";
import { addNotice } from "../store";
import type { Clock, Store, StoreState } from "../store";
import { applySyncResult } from "./apply-result";
import { fetchPages } from "./fetch-pages";
import { enqueueAllRecords } from "./full-upload";
import { selectBatch } from "./select-batch";
import { encodeChange } from "./wire-format";

/** The most changes that the server accepts in one request. */
const MAX_BATCH_SIZE = 500;

export interface RecordSyncDependencies {
  readonly store: Store;
  readonly api: ApiClient;
  readonly clock: Clock;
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
  { store, api, clock, maxBatchSize = MAX_BATCH_SIZE }: RecordSyncDependencies,
  context: RequestContext,
): Promise<void> {
  let batch = selectBatch(store.getState(), maxBatchSize);
  do {
    const since = store.getState().account.cursor;
    const result = await fetchPages(api, context, { since, changes: batch.map(encodeChange) });

    // The state is read again, because the user may have saved during the request.
    const state = applyEmail(applySyncResult(store.getState(), batch, result), result.email);
    const { userId } = context.credentials;
    store.commit({
      ...state,
      account: { ...state.account, userId, cursor: result.cursor, lastSyncedAt: clock.now() },
    });
    batch = selectBatch(store.getState(), maxBatchSize);
  } while (batch.length > 0);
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
