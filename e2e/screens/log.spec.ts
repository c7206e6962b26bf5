import { test } from "../support/screen-fixtures";

for (const text of ["typical", "longest"] as const) {
  test(`Log with ${text} text`, async ({ device, captureScreen }) => {
    await device.launchApp({ sessions: 30, text, path: "/log" });
    await captureScreen(`log-${text}`);

    // The list's height is an estimate until its last rows have been rendered.
    await device.scrollToEnd();
    await captureScreen(`log-scrolled-${text}`);
    await device.scrollToEnd();
    await captureScreen(`log-end-${text}`);
  });
}

test("searching Log", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ sessions: 230, path: "/log" });
  await device.getButton(t("log.search.label")).click();
  await device.getInput(t("log.search.label")).fill("401");
  await captureScreen("log-search");

  await page.getByRole("radio").nth(2).click();
  await captureScreen("log-no-results");
});

test("an empty Log", async ({ device, context, captureScreen }) => {
  await device.launchApp({ path: "/log" });
  await context.setOffline(true);
  await captureScreen("log-empty-offline");
});

test("records that the server rejects", async ({ device, page, t, captureScreen }) => {
  // The server rejects a material without a name, and its session along with it.
  await page.route("**/sync", (route) =>
    route.continue({ postData: route.request().postData()?.replace("Podcast", "") }),
  );
  await device.launchApp({ path: "/log" });
  await device.getButton(t("materials.title")).click();
  await device.getButton(t("materials.new")).first().click();
  await device.getInput(t("materials.name.label")).fill("Podcast");
  await device.getButton(t("common.save")).click();
  await device.getText(t("common.notBackedUp")).waitFor();
  await captureScreen("materials-not-backed-up");

  await device.getButton(t("common.back")).click();
  await device.closeSheetWith(t("common.close"));
  await device.getButton(t("sessions.add")).click();
  await device.getButton(t("common.save")).click();
  await device.closeSheetWith(t("common.continue"));
  await device.closeSheetWith(t("common.close"));
  await captureScreen("log-not-backed-up");
});
