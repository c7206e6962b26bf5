import { expect, test } from "../support/fixtures";

test.describe("after a 10-day break and Skip all", () => {
  test.beforeEach(async ({ device }) => {
    await device.launchApp();
    await device.logFirstSession();
    await device.restartApp("2038-01-31T08:00:00+09:00");
    await device.getButton("Skip all").click();
  });

  test("no review is due and no coin is paid", async ({ device }) => {
    await expect(device.getText("No reviews due.")).toBeVisible();
    await device.expectBalance(10);
  });

  test("Undo brings the overdue review back", async ({ device }) => {
    await device.getButton("Undo").click();

    await expect(device.getButton("Done: Word Book")).toBeVisible();
  });
});
