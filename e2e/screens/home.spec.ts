import { test } from "../support/screen-fixtures";

test("the first day", async ({ device, page, context, t, captureScreen }) => {
  await device.launchApp();
  await context.setOffline(true);
  await captureScreen("home-first-launch-offline");

  await device.getButton(t("sessions.add")).click();
  await captureScreen("session-new-material");

  await device.getInput(t("sessions.minutes")).fill("601");
  await device.getButton(t("common.save")).click();
  await captureScreen("session-errors");

  await device.getButton(t("common.close")).click();
  await captureScreen("session-discard");

  await device.closeSheetWith(t("common.discardPrompt.keepEditing"));
  await device.getInput(t("materials.name.label")).fill("TOEIC Word Book");
  await device.getInput(t("sessions.minutes")).fill("30");
  await device.getButton(t("common.save")).click();
  await captureScreen("celebration-session");

  await device.closeSheetWith(t("common.continue"));
  await context.setOffline(false);
  await captureScreen("home-no-reviews");

  await device.restartApp("2038-01-22T08:00:00+09:00");
  await device.getButton(t("reviews.doneLabel", { material: "TOEIC Word Book" })).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen("celebration-title");

  await device.closeSheetWith(t("common.continue"));
  await device.getButton(t("sessions.add")).click();
  await page.getByRole("radio", { name: t("materials.new") }).click();
  await device.getInput(t("materials.name.label")).fill("toeic word book");
  await captureScreen("session-existing-material");
});

for (const text of ["typical", "longest"] as const) {
  test(`Home and its sheets with ${text} text`, async ({ device, page, t, captureScreen }) => {
    await device.launchApp({ sessions: 230, text });
    await captureScreen(`home-${text}`);

    await device.scrollToEnd();
    await captureScreen(`home-end-${text}`);

    await page
      .getByRole("img", { name: t("reviews.stage", { stage: 1 }) })
      .first()
      .click();
    await captureScreen(`review-${text}`);

    await device.closeSheetWith(t("sessions.edit"));
    await device.scrollToEnd();
    await captureScreen(`session-edit-${text}`);

    await device.getButton(t("sessions.delete.label")).click();
    await captureScreen(`session-delete-${text}`);
  });

  test(`a new session with ${text} text`, async ({ device, page, t, captureScreen }) => {
    await device.launchApp({ sessions: 230, text, path: "/session" });
    await captureScreen(`session-add-${text}`);

    await device.getButton(t("sessions.allMaterials", { materialCount: 6 })).click();
    await captureScreen(`session-materials-${text}`);

    await page.getByRole("dialog").getByRole("radio").first().click();
    await page.getByRole("radio", { name: t("formats.yesterday") }).click();
    await device.getButton(t("common.save")).click();
    await captureScreen(`session-saved-${text}`);
  });
}

test("the date picker", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/session", now: "2038-10-21T12:00:00+09:00" });
  await page.getByRole("radio", { name: t("calendar.pickDate") }).click();
  await captureScreen("date-picker");

  await page.getByRole("button", { name: "2038" }).click();
  await captureScreen("month-picker");
});

test("an unknown link", async ({ device, captureScreen }) => {
  await device.launchApp({ path: "/unknown" });
  await captureScreen("not-found");
});

test("unreadable stored data", async ({ device, page, t, captureScreen }) => {
  await device.launchApp();
  // React logs the error that the recovery screen catches.
  page.removeAllListeners("console");
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => localStorage.setItem(key, "{")),
  );
  await page.reload();
  await captureScreen("recovery");

  await device.getButton(t("shell.recovery.backup.label")).click();
  await captureScreen("recovery-backup");
});
