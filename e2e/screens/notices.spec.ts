import { failRequests, rejectChanges } from "../support/api-responses";
import { test } from "../support/screen-fixtures";

test("a change that the server reverts", async ({ device, page, captureScreen }) => {
  await rejectChanges(page, ({ entity }) => entity === "studySession", { hasServerCopy: true });
  await device.launchApp({ sessions: 1 });
  await page.getByRole("dialog").waitFor();
  await captureScreen("notice-reverted");
});

test("a purchase that the server refuses", async ({ device, page, captureScreen }) => {
  await rejectChanges(
    page,
    ({ entity, data }) => entity === "coinEntry" && data.reason === "purchase",
  );
  await device.launchApp({ sessions: 5, path: "/rewards" });
  await page.getByRole("dialog").waitFor();
  await captureScreen("notice-purchase-refused");
});

test("an account that another device deleted", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/settings" });
  await device.getText(t("settings.backup.status.synced")).waitFor();
  await failRequests(page, "/sync", { status: 401, code: "account_deleted" }, { times: 1 });
  await device.getButton(t("settings.backup.syncNow")).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen("notice-account-deleted");
});
