import { failRequests, stallRequests } from "../support/api-responses";
import { createEmailAddress, registerEmail, requestCode } from "../support/email";
import { test } from "../support/screen-fixtures";

test("the address step", async ({ device, page, context, t, captureScreen }) => {
  await device.launchApp({ path: "/register-email" });
  await captureScreen("register-email");

  await failRequests(page, "/auth/email/request", {
    status: 429,
    code: "rate_limited",
    retryAfterSeconds: 1500,
  });
  await device.getInput(t("account.email.label")).fill("learner@example.com");
  await device.getButton(t("account.email.submit")).click();
  await captureScreen("register-email-rate-limited");

  await context.setOffline(true);
  await device.getButton(t("account.email.submit")).click();
  await captureScreen("register-email-offline");
});

test("the code step", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/register-email" });
  const code = await requestCode(device, createEmailAddress(), t);
  const codeInput = device.getInput(t("account.code.label"));
  await codeInput.fill("４８");
  await captureScreen("code");

  await codeInput.fill(code === "482917" ? "482918" : "482917");
  await page.getByRole("alert").waitFor();
  await page.clock.fastForward(30_000);
  await captureScreen("code-wrong");

  await stallRequests(page, "/auth/email/verify");
  await codeInput.fill(code);
  await captureScreen("code-pending");
});

test("a long address that is in use", async ({ device, secondDevice, t, captureScreen }) => {
  const address = `a.very.long.name.of.an.english.${createEmailAddress()}`;
  await secondDevice.launchApp();
  await registerEmail(secondDevice, address, t);
  await device.launchApp({ path: "/register-email" });
  const code = await requestCode(device, address, t);
  await device.getInput(t("account.code.label")).fill(code);
  await device.getButton(t("account.restore.submit")).scrollIntoViewIfNeeded();
  await captureScreen("code-email-in-use");
});

test("a registered account", async ({ device, page, t, captureScreen }) => {
  await device.launchApp();
  await registerEmail(device, `a.very.long.name.of.an.english.${createEmailAddress()}`, t);
  await captureScreen("settings-registered");

  await device.getText(t("account.change.header")).click();
  await captureScreen("change-email");

  await device.getButton(t("common.back")).click();
  await failRequests(page, "/sync", { status: 401, code: "unauthorized" }, { times: 1 });
  await device.getButton(t("settings.backup.syncNow")).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen("notice-restore-offered");
});

test("Restore", async ({ device, page, t, captureScreen }) => {
  await device.launchApp({ path: "/restore", sessions: 3 });
  await captureScreen("restore");

  const code = await requestCode(device, createEmailAddress(), t);
  await device.getInput(t("account.code.label")).fill(code);
  await captureScreen("restore-warning");

  await device.closeSheetWith(t("account.replace.confirm"));
  await page.getByRole("alert").waitFor();
  await captureScreen("restore-not-found");
});

test("the email suggestion and Delete account", async ({ device, context, t, captureScreen }) => {
  await device.launchApp({ sessions: 20 });
  await device.scrollToEnd();
  await captureScreen("home-email-suggestion");

  await device.getButton(t("reviews.skipAll")).click();
  await captureScreen("home-reviews-skipped");

  await device.openTab(t("shell.tabs.settings"));
  await device.getButton(t("account.delete.label")).click();
  await captureScreen("delete-account");

  await device.getText(t("account.delete.acknowledge")).click();
  await context.setOffline(true);
  await device.getButton(t("account.delete.confirm")).click();
  await captureScreen("delete-account-offline");

  await context.setOffline(false);
  await device.closeSheetWith(t("account.delete.confirm"));
  await captureScreen("delete-account-done");
});
