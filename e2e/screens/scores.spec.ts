import { test } from "../support/screen-fixtures";

test("the first score", async ({ device, page, context, t, captureScreen }) => {
  await device.launchApp({ path: "/scores" });
  await captureScreen("scores-empty");

  await device.getButton(t("scores.empty.add")).click();
  await captureScreen("score-add");

  await page.getByRole("radio", { name: t("scores.tests.EIKEN") }).click();
  await captureScreen("score-eiken");

  await page.getByRole("radio", { name: t("scores.tests.other") }).click();
  await device.getInput(t("scores.form.score")).fill("10001");
  await device.getButton(t("common.save")).click();
  await captureScreen("score-errors");

  await page.getByRole("radio", { name: "TOEFL iBT" }).click();
  await device.getInput(t("scores.form.score")).fill("4.5");
  await captureScreen("score-toefl");

  await context.setOffline(true);
  await device.getButton(t("common.save")).click();
  await device.closeSheetWith(t("common.continue"));
  await captureScreen("scores-single-offline");
});

for (const [text, rowName] of [
  ["typical", /^620/],
  ["longest", /^9,999.99/],
] as const) {
  test(`Scores with ${text} text`, async ({ device, t, captureScreen }) => {
    await device.launchApp({ sessions: 500, text, path: "/scores" });
    await captureScreen(`scores-${text}`);

    await device.scrollToEnd();
    await captureScreen(`scores-end-${text}`);

    await device.getButton(rowName).click();
    await captureScreen(`score-edit-${text}`);

    await device.getButton(t("scores.delete.label")).click();
    await captureScreen(`score-delete-${text}`);
  });
}

test("the graphs that are hardest to draw", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ sessions: 20, scores: "edge-cases", path: "/scores?testKey=IELTS:" });
  await captureScreen("scores-last-chip");

  for (const [name, chipName] of [
    ["same-day", /^TOEFL iBT/],
    ["forty-points", /Class quiz|小テスト/],
    ["equal", "TOEIC S&W"],
  ] as const) {
    await page.getByRole("radio", { name: chipName }).click();
    await captureScreen(`scores-${name}`);
  }

  await page.getByRole("radio", { name: "TOEIC L&R" }).click();
  await device.getText(t("scores.exam.remainingDays", { count: 52 })).click();
  await device.getInput(t("scores.exam.targetScore")).fill("450");
  await device.getButton(t("common.save")).click();
  await captureScreen("scores-target-below");
});

test("an exam target", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/exam-target" });
  await device.getButton(t("common.save")).click();
  await captureScreen("exam-target-errors");

  await device.getInput(t("scores.exam.targetScore")).fill("800");
  await device.getText(t("calendar.pickDate")).click();
  await captureScreen("exam-date-picker");

  await page.getByRole("radio", { name: "31" }).click();
  await device.getButton(t("common.save")).click();
  await captureScreen("home-exam-countdown");

  await device.getText(t("scores.exam.remainingDays", { count: 10 })).click();
  await captureScreen("exam-target-edit");

  await device.restartApp("2038-02-03T12:00:00+09:00");
  await device.getText(t("scores.exam.over")).waitFor();
  await captureScreen("home-exam-over");

  await device.getButton(t("scores.exam.dismiss")).click();
  await captureScreen("home-exam-dismissed");
});

test("the daily goal", async ({ device, t, captureScreen }) => {
  await device.launchApp({ path: "/daily-goal" });
  await captureScreen("daily-goal");

  await device.getInput(t("goal.minutes")).fill("601");
  await device.getButton(t("common.save")).click();
  await captureScreen("daily-goal-error");
});
