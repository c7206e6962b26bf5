import { expect, test } from "../support/fixtures";

test("the first launch opens Home with no form, 0 coins and the empty message", async ({
  device,
}) => {
  await device.launchApp();

  await expect(device.getText("No reviews due. Log your first study to start.")).toBeVisible();
  await device.expectBalance(0);
  await expect(device.page.getByRole("textbox")).toHaveCount(0);
});

test("a 30-minute session earns 10 coins and schedules five reviews", async ({ device }) => {
  await device.launchApp();

  await device.logSession({ newMaterialName: "Word Book", minutes: "30" });

  await expect(device.getText("+10 coins")).toBeVisible();
  await device.closeSheetWith("Continue");
  await expect(device.getText("Daily goal reached").locator("..")).toContainText("30 min");
  await device.expectBalance(10);
  await device.account.waitForRecordCount("reviewTask", 5);
  const tasks = await device.account.listRecords("reviewTask");
  expect(tasks.map((task) => task.dueDate).sort()).toEqual([
    "2038-01-22",
    "2038-01-24",
    "2038-01-28",
    "2038-02-04",
    "2038-02-20",
  ]);
});

test("the sixth session of a day is saved without coins", async ({ device }) => {
  await device.launchWithSessions(5);
  await device.expectBalance(50);

  await device.logSession({ minutes: "1" });

  await expect(device.getText(/You’ve earned all of today’s study coins/)).toBeVisible();
  await device.account.waitForRecordCount("studySession", 6);
  await device.expectBalance(50);
});

test("Done on the next day's review pays 5 coins and removes it", async ({ device }) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.restartApp("2038-01-22T08:00:00+09:00");
  await expect(device.getText("1 left")).toBeVisible();

  await device.getButton("Done: Word Book").click();

  await device.expectBalance(15);
  await expect(device.getText("No reviews due.")).toBeVisible();
});

test("one push with the count arrives at the reminder time", async ({ device }) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.account.waitForRecordCount("reviewTask", 5);
  await device.account.waitForPushToken();

  await device.account.dispatchReminders("2038-01-22T19:00:00+09:00");
  await device.account.dispatchReminders("2038-01-22T19:01:00+09:00");

  expect(await device.account.listPushes()).toEqual([
    { title: "1 review due today", body: "Word Book" },
  ]);
});

test("sessions added and deleted offline reach the server after reconnecting", async ({
  device,
  context,
}) => {
  await device.launchApp();
  await device.logFirstSession({ note: "Saved online" });

  await context.setOffline(true);
  await device.logSession({ minutes: "5", note: "Saved offline" });
  await device.logSession({ minutes: "5", note: "Deleted offline" });
  await device.getButton(/^Saved Word Book/).click();
  await device.getButton("Delete session").click();
  await device.closeSheetWith("Delete");
  await expect(device.getText("Offline – changes will sync.")).toBeVisible();
  await context.setOffline(false);

  await expect(device.getText("Offline – changes will sync.")).toBeHidden();
  await device.account.waitForRecordCount("reviewTask", 10);
  const sessions = await device.account.listRecords("studySession");
  expect(sessions.map((session) => session.note).sort()).toEqual(["Saved offline", "Saved online"]);
});
