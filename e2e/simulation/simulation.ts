import { randomUUID } from "node:crypto";

import { createApiClient, type Credentials } from "@fukuro/core/api";
import { applyChanges, EMPTY_TABLES, type Tables } from "@fukuro/core/records";
import { fetchPages } from "@fukuro/core/sync";

import { Device } from "./device";
import { Network } from "./network";
import { BASE_URL } from "./server";
import { createRandom, type Random } from "../../dev/seed/random";

export const START_DATE = "2027-01-09";

/** One learner's account: its devices, their network and the time. */
export class Simulation {
  /** Unique across runs, because the database is kept. */
  readonly email = `${randomUUID()}@example.com`;
  readonly devices: Device[] = [];
  readonly random: Random;
  readonly network: Network;
  now = Date.parse(`${START_DATE}T03:00:00Z`);
  /** Runs after the server has handled a request, before `device` receives the response. */
  beforeResponse: (device: Device) => Promise<void> = async () => {};

  constructor(seed: number) {
    this.random = createRandom(seed);
    this.network = new Network(this.random);
  }

  /** The first device links the address, and each later one restores it. */
  async addDevice({ clockOffsetMs = 0, maxBatchSize = 500 } = {}): Promise<Device> {
    const device: Device = new Device({
      maxBatchSize,
      clock: { now: () => this.now + clockOffsetMs },
      generateId: this.random.drawUuid,
      fetch: (request) =>
        this.network.sendRequest(request).finally(() => this.beforeResponse(device)),
    });
    const input = await device.requestCode(this.email);
    if (this.devices.length === 0) await device.client.account.verifyEmail(input);
    else await device.restoreAccount(input);
    this.devices.push(device);
    return device;
  }

  /**
   * Syncs every device over a reliable network. The first round uploads the records, the second
   * downloads them, and the third downloads the titles that they unlocked.
   */
  async syncAllDevices(): Promise<void> {
    this.network.faultRate = 0;
    await this.network.deliverDelayedRequests();
    for (let round = 0; round < 3; round += 1) {
      for (const device of this.devices) await device.syncNow();
    }
  }

  async downloadServerTables(): Promise<Tables> {
    const storedCredentials = await this.devices[0]?.tokenStore.get();
    const [credentials] = JSON.parse(String(storedCredentials)) as [Credentials];
    const api = createApiClient({ baseUrl: BASE_URL });
    const { changes } = await fetchPages(api, { credentials }, { since: null, changes: [] });
    return applyChanges(EMPTY_TABLES, changes);
  }
}
