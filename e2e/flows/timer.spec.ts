import { expect, test } from "../support/fixtures";

test("a timer runs through a restart and midnight, and is saved on its start date", async ({
  device,
  page,
}) => {
  await device.launchApp({ now: "2038-01-21T23:50:00+09:00" });
  await device.getButton("Timer").click();
  await page.clock.setFixedTime("2038-01-21T23:55:00+09:00");
  await device.getButton("Start").click();
  await page.clock.setFixedTime("2038-01-22T00:20:00+09:00");
  await page.goto("/");
  await expect(page.getByRole("timer")).toHaveText("25:00");

  await device.getButton(/Studying/).click();
  await device.getButton("Finish").click();
  await device.getInput("Material name").fill("Podcast");
  await device.getButton("Save").click();

  await device.closeSheetWith("Continue");
  await device.expectBalance(10);
  await expect(page.getByRole("timer")).toHaveCount(0);
  await expect
    .poll(() => device.account.listRecords("studySession"))
    .toMatchObject([{ studyDate: "2038-01-21", minutes: 25 }]);
});

test("a discarded timer is gone from Home", async ({ device, page }) => {
  await device.launchApp();
  await device.getButton("Timer").click();
  await device.getButton("Start").click();

  await device.getButton("Discard").click();
  await device.closeSheetWith("Discard");

  await device.expectBalance(0);
  await expect(page.getByRole("timer")).toHaveCount(0);
});
