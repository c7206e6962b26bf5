import { expect, test } from "../support/fixtures";

test("a session logged at 23:30 in UTC+9 is on that date's calendar cell", async ({ device }) => {
  await device.launchApp({ now: "2038-01-21T23:30:00+09:00" });
  await device.logFirstSession({ minutes: "25" });

  await device.restartApp("2038-01-22T08:00:00+09:00");
  await device.openTab("Progress");

  await expect(device.getButton("Thursday, January 21: 25 min")).toBeVisible();
  await expect(device.getButton("Friday, January 22: 0 min")).toBeVisible();
});

test("Progress shows the days studied and the reviews done after a missed day", async ({
  device,
}) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.restartApp("2038-01-23T08:00:00+09:00");
  await device.getButton("Done: Word Book").click();
  await device.closeSheetWith("Continue");

  await device.openTab("Progress");

  await expect(device.getText("1 of the last 30")).toBeVisible();
  await expect(device.getText("1 of 1 review done")).toBeVisible();
  await expect(device.getText("1 due tomorrow")).toBeVisible();
});
