import { expect, type Locator, type Page } from "@playwright/test";

import { API_PORT } from "./environment";
import { ServerAccount } from "./server-account";
import type { LaunchOptions } from "../../dev/launch-options";

/** A Thursday. The year is ahead of the server's clock, as `dispatchReminders` requires. */
const DEFAULT_NOW = "2038-01-21T12:00:00+09:00";

const SWIPE_DISTANCE = 160;
const SWIPE_STEP = 20;

interface SessionFields {
  newMaterialName?: string;
  minutes?: string;
  note?: string;
}

/** One installation of the app, with the steps that several flows share. */
export class Device {
  readonly account: ServerAccount;

  constructor(readonly page: Page) {
    this.account = new ServerAccount(page);
  }

  async launchApp({
    now = DEFAULT_NOW,
    path = "/",
    ...options
  }: Partial<LaunchOptions> & { now?: string; path?: string } = {}) {
    await this.page.addInitScript(
      (overrides) => {
        globalThis.launchOptionOverrides = overrides;
      },
      { ...options, apiPort: API_PORT },
    );
    await this.page.clock.setSystemTime(now);
    await this.page.goto(path);
    await this.page.locator("#root > *").first().waitFor();
  }

  /** Seed data is in memory, so it does not keep changes across a restart. */
  async restartApp(now: string) {
    await this.page.clock.setSystemTime(now);
    await this.page.goto("/");
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getInput(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":visible:not([aria-hidden=true] *)"));
  }

  async openTab(name: string) {
    await this.page.getByRole("tab", { name, exact: true }).click();
  }

  async scrollToEnd() {
    await this.page.mouse.move(10, 300);
    await this.page.mouse.wheel(0, 10_000);
  }

  /** Drags a finger across `row`, from right to left. Playwright's own touch API can only tap. */
  async swipeLeft(row: Locator) {
    const { x, y, width, height } = (await row.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let distance = 0; distance <= SWIPE_DISTANCE; distance += SWIPE_STEP) {
      await session.send("Input.dispatchTouchEvent", {
        type: distance === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: x + width - SWIPE_STEP - distance, y: y + height / 2 }],
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  /** Presses a button of the open sheet, and waits until that sheet has closed. */
  async closeSheetWith(buttonName: string) {
    const button = this.page
      .getByRole("dialog")
      .getByRole("button", { name: buttonName, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }

  async logSession({ newMaterialName, minutes = "10", note = "" }: SessionFields = {}) {
    await this.getButton("Add study").click();
    if (newMaterialName) {
      await this.page.getByRole("radio", { name: "New material" }).click();
      await this.getInput("Material name").fill(newMaterialName);
    }
    await this.getInput("Minutes").fill(minutes);
    await this.getInput("What you studied").fill(note);
    await this.getButton("Save").click();
  }

  /** Logs an account's first session, and closes its celebration. */
  async logFirstSession(fields: SessionFields = {}) {
    await this.logSession({ newMaterialName: "Word Book", ...fields });
    await this.closeSheetWith("Continue");
  }

  /** Starts a new account, and earns 10 coins for each session. */
  async launchWithSessions(sessionCount: number) {
    await this.launchApp();
    await this.logFirstSession({ minutes: "1" });
    for (let index = 1; index < sessionCount; index += 1) await this.logSession({ minutes: "1" });
  }

  async expectBalance(coins: number) {
    await expect(this.getButton(`Balance: ${coins} coins`)).toBeVisible();
  }
}
