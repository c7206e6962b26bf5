import { Device } from "../support/device";
import { test } from "../support/fixtures";

// The `device` fixture would fail on the error that React logs for the recovery screen.
test("a device with unreadable data continues from the server's copy", async ({ page }) => {
  const device = new Device(page);
  await device.launchApp();
  await device.logFirstSession();
  await device.account.waitForRecordCount("coinEntry", 1);
  await page.evaluate(() => localStorage.setItem("fukuro\\notices", "{"));
  await device.restartApp("2038-01-21T13:00:00+09:00");
  await device.getButton("Use my backup").click();

  await device.getButton("Continue from backup").click();

  await device.expectBalance(10);
});
