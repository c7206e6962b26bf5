import { readFile } from "node:fs/promises";

import type { Device } from "../support/device";
import {
  createEmailAddress,
  listEmailSubjects,
  registerEmail,
  requestCode,
  restoreAccount,
} from "../support/email";
import { expect, test } from "../support/fixtures";

const EMPTY_HOME_MESSAGE = "No reviews due. Log your first study to start.";

/** Registers an address on `device`, and restores its account on a new `secondDevice`. */
async function linkDevices(device: Device, secondDevice: Device) {
  const address = createEmailAddress();
  await registerEmail(device, address);
  await expect(device.getText("Up to date")).toBeVisible();
  await secondDevice.launchApp();
  await restoreAccount(secondDevice, address);
}

/** Returns everything that Home, Progress and Scores show. */
async function readScreens(device: Device) {
  const body = device.page.locator("body");
  await device.openTab("Home");
  await device.getButton("Add study").waitFor();
  const home = await body.ariaSnapshot();
  await device.openTab("Progress");
  await device.getButton(/^Scores/).waitFor();
  const progress = await body.ariaSnapshot();
  await device.getButton(/^Scores/).click();
  // The plot is drawn one layout pass after the rest of the screen.
  await device.page
    .getByRole("img", { name: /^Graph of/ })
    .locator("circle")
    .first()
    .waitFor();
  return { home, progress, scores: await body.ariaSnapshot() };
}

test("an email reminder arrives only after the address is verified and the option is on", async ({
  device,
  page,
}) => {
  const address = createEmailAddress();
  await device.launchApp();
  await device.logFirstSession();
  await device.account.waitForRecordCount("reviewTask", 5);
  await device.openTab("Settings");
  await device.getButton(/^Register email/).click();
  const code = await requestCode(device, address);

  await device.account.dispatchReminders("2038-01-22T19:00:00+09:00");
  expect(await listEmailSubjects(address)).toEqual([`${code} is your Fukuro code`]);

  await device.getInput("6-digit code").fill(code);
  await page.getByRole("switch", { name: "Email" }).click();
  await expect
    .poll(() => device.account.listRecords("preferences"))
    .toMatchObject([{ emailEnabled: true }]);
  await device.account.dispatchReminders("2038-01-23T19:00:00+09:00");

  expect(await listEmailSubjects(address)).toEqual([
    `${code} is your Fukuro code`,
    "1 review due today",
  ]);
});

test("a restored device has the same sessions, scores, coins, goal and exam target", async ({
  device,
  secondDevice,
}) => {
  await device.launchApp({ sessions: 230 });

  await linkDevices(device, secondDevice);

  const restoredScreens = await readScreens(secondDevice);
  expect(restoredScreens).toEqual(await readScreens(device));
  expect(restoredScreens.home).toMatch(/Balance: [1-9][\d,]* coins/);
  expect(restoredScreens.home).toMatch(/Daily goal: [1-9]\d*% of 1 h/);
  expect(restoredScreens.home).toMatch(/\d+ days to your exam/);
});

test("a session appears on another open device", async ({ device, secondDevice }) => {
  await device.launchApp();
  await device.logFirstSession({ minutes: "10" });
  await linkDevices(device, secondDevice);
  await device.openTab("Home");

  await secondDevice.logSession({ minutes: "5" });

  await expect(device.getText("15 min to your daily goal")).toBeVisible();
  await device.expectBalance(20);
});

test("deleting the account erases it on every device and starts a new one", async ({
  device,
  secondDevice,
}) => {
  await device.launchApp();
  await device.logFirstSession();
  await linkDevices(device, secondDevice);
  const deletedUserId = await device.account.getUserId();

  await device.getButton("Delete account").click();
  await device.getText("I know this can’t be undone").click();
  await device.closeSheetWith("Delete everything");

  await expect(device.getText(EMPTY_HOME_MESSAGE)).toBeVisible();
  await device.expectBalance(0);
  await expect(secondDevice.getText("Your account was deleted")).toBeVisible();
  await secondDevice.closeSheetWith("Close");
  await expect(secondDevice.getText(EMPTY_HOME_MESSAGE)).toBeVisible();
  await expect.poll(() => device.account.getUserId()).not.toBe(deletedUserId);
  await device.account.waitForRecordCount("studySession", 0);
});

test("export downloads the sessions as CSV", async ({ device, page }) => {
  await device.launchApp();
  await device.logFirstSession({ minutes: "25", note: '単語, "Unit 1"' });
  await device.openTab("Settings");
  await device.getButton("Export your log").click();
  const downloadEvent = page.waitForEvent("download");

  await device.getButton(/^Study sessions/).click();

  const download = await downloadEvent;
  const [, ...rows] = (await readFile(await download.path(), "utf8")).trimEnd().split("\r\n");
  expect(rows).toEqual(['"2038-01-21","Word Book","Textbook",25,"単語, ""Unit 1"""']);
});
