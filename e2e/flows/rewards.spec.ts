import { expect, test } from "../support/fixtures";

test("a 50-coin avatar is refused with 40 coins", async ({ device }) => {
  await device.launchWithSessions(4);
  await device.expectBalance(40);
  await device.openTab("Rewards");

  await device.getButton("Cat: 50 coins").click();

  await expect(device.getText("You need 10 more coins")).toBeVisible();
  await expect(device.getButton("Buy for 50 coins")).toBeDisabled();
});

test("a 50-coin avatar leaves 10 of 60 coins", async ({ device }) => {
  await device.launchWithSessions(4);
  // One day's sessions earn at most 50 coins.
  await device.restartApp("2038-01-22T08:00:00+09:00");
  await device.logSession({ minutes: "1" });
  await device.logSession({ minutes: "1" });
  await device.expectBalance(60);
  await device.openTab("Rewards");
  await device.getButton("Cat: 50 coins").click();

  await device.getButton("Buy for 50 coins").click();

  await expect(device.getText("Cat is yours!")).toBeVisible();
  await device.expectBalance(10);
});

test("an equipped avatar shows on Home", async ({ device }) => {
  await device.launchWithSessions(3);
  await device.openTab("Rewards");
  await device.getButton("Chick: 30 coins").click();
  await device.getButton("Buy for 30 coins").click();

  await device.closeSheetWith("Use Chick");
  await device.openTab("Home");

  await expect(device.getButton("Avatar: Chick")).toBeVisible();
});

test("an avatar bought with coins earned offline stays after the sync", async ({
  device,
  context,
}) => {
  await device.launchWithSessions(4);
  await device.account.waitForRecordCount("coinEntry", 4);
  await context.setOffline(true);
  await device.logSession({ minutes: "1" });
  await device.openTab("Rewards");
  await device.getButton("Cat: 50 coins").click();
  await device.getButton("Buy for 50 coins").click();
  await device.closeSheetWith("Use Cat");

  await context.setOffline(false);

  await device.account.waitForRecordCount("coinEntry", 6);
  await expect(device.getButton("Cat: In use")).toBeVisible();
  await device.expectBalance(0);
});
