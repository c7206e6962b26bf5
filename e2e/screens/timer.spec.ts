import { test } from "../support/screen-fixtures";

for (const [text, elapsedTime] of [
  ["typical", "12:08"],
  ["longest", "13:48:08"],
] as const) {
  test(`the timer with ${text} text`, async ({ device, page, t, captureScreen }) => {
    await device.launchApp({ sessions: 230, text });
    // The seed data ends today, so the next day has no progress toward the goal.
    await page.clock.fastForward("24:00:00");
    await device.getButton(t("timer.title")).click();
    await device.getButton(t("timer.start")).click();
    await page.clock.fastForward(elapsedTime);
    await captureScreen(`timer-running-${text}`);

    await device.getButton(t("common.back")).click();
    await captureScreen(`home-timer-running-${text}`);

    await device.getButton(t("timer.pause")).click();
    await captureScreen(`home-timer-paused-${text}`);

    await device.getButton(t("timer.title")).click();
    await captureScreen(`timer-paused-${text}`);

    await device.getButton(t("timer.finish")).click();
    await captureScreen(`timer-finished-${text}`);
  });
}

test("the timer without a material", async ({ device, t, captureScreen }) => {
  await device.launchApp({ path: "/timer" });
  await captureScreen("timer-not-started");

  await device.getButton(t("timer.start")).click();
  await device.getButton(t("common.discard")).click();
  await captureScreen("timer-discard");
});
