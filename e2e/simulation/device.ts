import assert from "node:assert/strict";

import type { Action } from "@fukuro/core/actions";
import { createApiClient, hasErrorCode, type EmailCode } from "@fukuro/core/api";
import { createClient, type Client } from "@fukuro/core/client";
import type { RecordChange, Tables } from "@fukuro/core/records";
import { selectPendingChangeCount, type Clock, type Notice } from "@fukuro/core/store";

import { BASE_URL, readLastCode } from "./server";
import { createFakeConnectivity } from "../../dev/fakes/fake-connectivity";
import { createFakeSocket } from "../../dev/fakes/fake-socket";
import { createFakeTokenStore } from "../../dev/fakes/fake-token-store";
import { createMemoryStorage, StorageWriteError } from "../../dev/fakes/memory-storage";

export const LOCALE = { timeZone: "Asia/Tokyo", language: "en" } as const;

interface DeviceOptions {
  readonly clock: Clock;
  readonly generateId: () => string;
  readonly fetch: (request: Request) => Promise<Response>;
  readonly maxBatchSize: number;
}

/** A phone that runs the real client. It syncs only when told to, which keeps a run repeatable. */
export class Device {
  /** Every change whose save was confirmed to the user. */
  readonly savedChanges: RecordChange[] = [];
  /** Every notice that the user has seen. */
  readonly notices = new Set<Notice>();
  readonly tokenStore = createFakeTokenStore();
  storage = createMemoryStorage();
  client: Client;

  constructor(private readonly options: DeviceOptions) {
    this.client = this.createClient();
  }

  get tables(): Tables {
    return this.client.store.getState().tables;
  }

  get isBackedUp(): boolean {
    const state = this.client.store.getState();
    return selectPendingChangeCount(state) === 0 && state.rejectedRecords.length === 0;
  }

  /** If the write fails, the user sees an error, so the changes do not count as saved. */
  dispatch<Input>(action: Action<Input, unknown>, input: NoInfer<Input>): void {
    const actionWithChanges: Action<Input, readonly RecordChange[]> = (...parameters) => {
      const { changes } = action(...parameters);
      return { changes, result: changes };
    };
    try {
      this.savedChanges.push(...this.client.store.dispatch(actionWithChanges, input));
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
    }
  }

  /** Fails on any error but those of a simulated fault. */
  async syncNow(): Promise<void> {
    await this.client.sync.syncNow();
    const { error } = this.client.sync.status.getState();
    if (error && error.code !== "offline" && !(error.cause instanceof StorageWriteError)) {
      throw error;
    }
    for (const notice of this.client.store.getState().notices) this.notices.add(notice);
  }

  async requestCode(email: string): Promise<EmailCode> {
    await this.client.account.requestCode(email);
    return { email, code: await readLastCode(email) };
  }

  /** Retries with the same code until the download succeeds. */
  async restoreAccount(input: EmailCode): Promise<void> {
    try {
      await this.client.account.restore(input);
    } catch (error) {
      if (!hasErrorCode(error, "offline")) throw error;
      await this.restoreAccount(input);
    }
  }

  restartApp(): void {
    const stateBefore = this.client.store.getState();
    this.client = this.createClient();
    assert.deepEqual(this.client.store.getState(), stateBefore, "A restart changed the state");
  }

  /** The token stays, as it does in the iOS keychain. */
  reinstallApp(): void {
    this.storage = createMemoryStorage();
    this.client = this.createClient();
  }

  private createClient(): Client {
    const { fetch, ...options } = this.options;
    return createClient({
      ...options,
      storage: this.storage,
      tokenStore: this.tokenStore,
      api: createApiClient({ baseUrl: BASE_URL, fetch }),
      openSocket: createFakeSocket,
      connectivity: createFakeConnectivity(),
      getDeviceDefaults: () => LOCALE,
    });
  }
}
