import { createApiClient, type Credentials } from "@fukuro/core/api";
import type { Change, EntityName } from "@fukuro/core/records";
import { expect, type Page } from "@playwright/test";

import { API_URL } from "./environment";
import { getOutbox } from "./outbox";

/** The server's side of the account that `page` registered last. */
export class ServerAccount {
  private credentials?: Credentials;
  private pushToken?: string | null;

  constructor(page: Page) {
    page.on("response", async (response) => {
      const request = response.request();
      if (!response.ok()) return;
      if (request.method() === "POST" && request.url() === `${API_URL}/accounts`) {
        // The body is gone if the test has already closed the page.
        this.credentials = await response.json().catch(() => this.credentials);
      }
      if (request.method() === "PUT") this.pushToken = request.postDataJSON().pushToken;
    });
  }

  /** Lists the data of the live records on the first page, which holds 2,000 changes. */
  async listRecords<Entity extends EntityName>(entity: Entity) {
    const credentials = await this.waitForCredentials();
    const { changes } = await createApiClient({ baseUrl: API_URL }).syncChanges(
      { credentials },
      { since: null, changes: [] },
    );
    return changes
      .filter((change) => change.entity === entity && change.op === "upsert")
      .map((change) => change.data as Extract<Change, { entity: Entity }>["data"]);
  }

  async waitForRecordCount(entity: EntityName, expectedCount: number) {
    await expect.poll(() => this.listRecords(entity)).toHaveLength(expectedCount);
  }

  async getUserId() {
    return (await this.waitForCredentials()).userId;
  }

  async waitForPushToken() {
    await expect.poll(() => this.pushToken).toBeTruthy();
  }

  /** Runs the reminder job for this account. `now` must be later than the server's own clock. */
  async dispatchReminders(now: string) {
    const userId = await this.getUserId();
    const response = await fetch(`${API_URL}/dev/reminders/dispatch`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ userId, now }),
    });
    expect(response.status).toBe(204);
  }

  async listPushes() {
    const { pushes } = await getOutbox(API_URL);
    return pushes
      .filter(({ token }) => token === this.pushToken)
      .map(({ title, body }) => ({ title, body }));
  }

  private async waitForCredentials() {
    await expect.poll(() => this.credentials).toBeDefined();
    return this.credentials!;
  }
}
