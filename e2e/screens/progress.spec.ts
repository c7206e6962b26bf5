import { test } from "../support/screen-fixtures";

test("Progress before the first session", async ({ device, page, context, captureScreen }) => {
  await device.launchApp({ path: "/progress" });
  await captureScreen("progress-empty");

  await context.setOffline(true);
  await device.scrollToEnd();
  await captureScreen("progress-empty-end-offline");

  await page.getByRole("button").getByText("20", { exact: true }).click();
  await captureScreen("progress-day-empty");
});

test("Progress after the first session", async ({ device, page, captureScreen }) => {
  await device.launchApp({ sessions: 1, path: "/progress" });
  await captureScreen("progress-first-session");

  await page.getByRole("button", { name: "2038" }).first().click();
  await captureScreen("progress-month-picker");

  await device.scrollToEnd();
  await captureScreen("progress-first-session-end");
});

for (const text of ["typical", "longest"] as const) {
  test(`Progress with ${text} text`, async ({ device, page, captureScreen }) => {
    // The longer log has the longest figures.
    await device.launchApp({ sessions: text === "typical" ? 230 : 2500, text, path: "/progress" });
    await captureScreen(`progress-${text}`);

    await device.scrollToEnd();
    await captureScreen(`progress-end-${text}`);

    await page.getByRole("button").getByText("20", { exact: true }).click();
    await captureScreen(`progress-day-${text}`);
  });
}

test("the trend chart", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ sessions: 230, path: "/progress" });
  const chart = page.getByRole("radiogroup");

  for (const unit of ["day", "month", "week"] as const) {
    await device.getButton(t(`progress.trend.${unit}.name`)).click();
    await chart.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureScreen(`progress-trend-${unit}`);
  }

  await chart.getByRole("radio").nth(5).click();
  await captureScreen("progress-trend-selected");
});
