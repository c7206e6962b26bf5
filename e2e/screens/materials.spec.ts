import { test } from "../support/screen-fixtures";

for (const text of ["typical", "longest"] as const) {
  test(`Materials with ${text} text`, async ({ device, t, captureScreen }) => {
    await device.launchApp({ sessions: 230, text, path: "/materials" });
    await captureScreen(`materials-${text}`);

    await device.getButton(/ · /).first().click();
    await captureScreen(`material-edit-${text}`);

    await device.getText(t("materials.archive.label")).click();
    await device.getText(t("materials.status.archived")).click();
    await captureScreen(`materials-archived-${text}`);
  });
}

test("the first material", async ({ device, context, t, captureScreen }) => {
  await device.launchApp({ path: "/materials" });
  await captureScreen("materials-empty");

  await context.setOffline(true);
  await device.getText(t("materials.status.archived")).click();
  await captureScreen("materials-archived-empty-offline");

  await device.getButton(t("materials.new")).click();
  await device.getButton(t("common.save")).click();
  await captureScreen("material-error");

  await device.getInput(t("materials.name.label")).fill("Podcast");
  await device.getButton(t("common.save")).click();
  await device.getText(t("materials.noSessions")).click();
  await captureScreen("material-unused");

  await device.getButton(t("materials.delete.label")).click();
  await captureScreen("material-delete");
});
