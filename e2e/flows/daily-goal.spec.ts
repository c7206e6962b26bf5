import { expect, test } from "../support/fixtures";

test("a goal set from Home's ring reaches the server", async ({ device }) => {
  await device.launchApp();
  await device.getButton("Daily goal: 0% of 30 min").click();
  await device.page.getByRole("radio", { name: "45 min" }).click();

  await device.getButton("Save").click();

  await expect(device.getButton("Daily goal: 0% of 45 min")).toBeVisible();
  await expect
    .poll(() => device.account.listRecords("profile"))
    .toMatchObject([{ dailyGoalMinutes: 45 }]);
});
