import { failRequests, rejectChanges, stallRequests } from "../support/api-responses";
import { test } from "../support/screen-fixtures";

test("Settings and its pickers", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/settings", push: "denied" });
  await device.getText(t("settings.backup.status.synced")).waitFor();
  await captureScreen("settings");

  await device.getText(t("settings.reminderTime.title")).click();
  await captureScreen("settings-reminder-hour");

  await page.getByRole("radio", { name: "07:00" }).click();
  await page.getByRole("radio", { name: "07:30" }).click();
  await captureScreen("settings-reminder-minute");

  await device.closeSheetWith(t("common.save"));
  await device.scrollToEnd();
  await captureScreen("settings-end");
});

test("the preference sheets", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/settings" });
  await device.getText(t("settings.timeZone.title")).click();
  await captureScreen("settings-time-zone");

  await device.closeSheetWith(t("common.close"));
  await device.getText(t("settings.language")).click();
  await captureScreen("settings-language");

  await page.getByRole("radio", { checked: true }).click();
  await device.getText(t("settings.appearance.title")).click();
  await captureScreen("settings-appearance");
});

test("Settings and export while offline", async ({ device, page, context, t, captureScreen }) => {
  await device.launchApp({ path: "/settings" });
  await device.getText(t("settings.backup.status.synced")).waitFor();
  await context.setOffline(true);
  await page.getByRole("switch", { name: t("settings.push.title") }).click();
  await captureScreen("settings-offline");

  await device.getButton(t("settings.export.title")).click();
  await captureScreen("export");

  await device.getText(t("settings.export.sessions.title")).click();
  await captureScreen("export-offline");

  await stallRequests(page, "/exports");
  await context.setOffline(false);
  await device.getText(t("settings.export.sessions.title")).click();
  await captureScreen("export-pending");
});

test("a rejected record and a failing sync", async ({ device, page, t, captureScreen }) => {
  await rejectChanges(page, ({ entity }) => entity === "studySession");
  await device.launchApp({ path: "/settings", sessions: 2 });
  await page.getByRole("dialog").waitFor();
  await captureScreen("notice-not-backed-up");

  await device.closeSheetWith(t("common.close"));
  await failRequests(page, "/sync", { status: 400, code: "invalid_request" });
  await device.getButton(t("settings.backup.syncNow")).click();
  await captureScreen("settings-sync-failing");
});

test("a change of time zone", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/settings" });
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: "America/Vancouver" };
    };
  });
  await page.reload();
  await page.getByRole("dialog").waitFor();
  await captureScreen("time-zone-prompt");

  const zone = t("settings.timeZone.cities.Tokyo");
  await device.closeSheetWith(t("settings.timeZone.switch.keep", { zone }));
  await device.scrollToEnd();
  await captureScreen("settings-time-zone-kept");
});
