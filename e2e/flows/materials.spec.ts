import { expect, test } from "../support/fixtures";

test("a material with sessions offers only Archive", async ({ device }) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.openTab("Log");
  await device.getButton("Materials").click();

  await device.getButton(/^Word Book.*1 session/).click();

  await expect(device.getButton(/^Archive /)).toBeVisible();
  await expect(device.getButton(/Delete/)).toHaveCount(0);
});

test("a material without sessions can be deleted", async ({ device }) => {
  await device.launchApp({ path: "/materials" });
  await device.getButton("New material").first().click();
  await device.getInput("Material name").fill("Podcast");
  await device.getButton("Save").click();
  await device.account.waitForRecordCount("material", 1);
  await device.getButton(/^Podcast/).click();

  await device.getButton("Delete material").click();
  await device.closeSheetWith("Delete");

  await expect(device.getText("Add your first material")).toBeVisible();
  await device.account.waitForRecordCount("material", 0);
});
