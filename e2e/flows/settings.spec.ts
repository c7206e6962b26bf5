import { RESEND_COOLDOWN_MS } from "@fukuro/core/account";

import { createEmailAddress, registerEmail, requestCode } from "../support/email";
import { expect, test } from "../support/fixtures";

test("the backup status counts offline changes until they are synced", async ({
  device,
  context,
}) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.openTab("Settings");
  await device.getText("Up to date").waitFor();
  await context.setOffline(true);
  await device.getText("Push").click();
  await expect(device.getText("1 change waiting")).toBeVisible();

  await context.setOffline(false);

  await expect(device.getText("Up to date")).toBeVisible();
});

test("a new address replaces the registered one after its code is accepted", async ({ device }) => {
  const newAddress = createEmailAddress();
  await device.launchApp();
  await registerEmail(device, createEmailAddress());
  await device.getButton(/^Change email/).click();
  // The server counts the cooldown on its own clock, which a test cannot advance.
  await device.page.waitForTimeout(RESEND_COOLDOWN_MS);
  const code = await requestCode(device, newAddress);

  await device.getInput("6-digit code").fill(code);

  await expect(device.getButton(/^Change email/)).toContainText(newAddress);
});

test("a chosen language changes the screens and reaches the server", async ({ device, page }) => {
  await device.launchApp({ path: "/settings" });
  await device.getButton(/^Language/).click();

  await page.getByRole("radio", { name: "日本語" }).click();

  await expect(page.getByRole("heading", { name: "設定", exact: true })).toBeVisible();
  await expect
    .poll(() => device.account.listRecords("preferences"))
    .toMatchObject([{ language: "ja" }]);
});

test("the light appearance holds on a dark device after a restart", async ({ device, page }) => {
  await device.launchApp({ path: "/settings" });
  await device.getButton(/^Appearance/).click();
  await page.getByRole("radio", { name: "Light" }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });

  await device.restartApp("2038-01-21T13:00:00+09:00");

  await expect(page.getByRole("heading", { name: "Welcome" })).toHaveCSS(
    "color",
    "rgb(10, 10, 10)",
  );
});
