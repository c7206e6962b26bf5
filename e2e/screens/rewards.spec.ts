import { test } from "../support/screen-fixtures";

test("Rewards before the first coin", async ({ device, context, t, captureScreen }) => {
  await device.launchApp({ path: "/rewards" });
  await device.getButton(t("rewards.titles.name")).click();
  await captureScreen("rewards-titles-empty");

  await context.setOffline(true);
  await device.getButton(t("rewards.history.name")).click();
  await captureScreen("rewards-history-empty-offline");

  await device.getButton(t("rewards.avatars.name")).click();
  await device.getText(t("catalog.avatars.owl")).click();
  await captureScreen("avatar-equipped");
});

test("Rewards with seed data", async ({ device, t, captureScreen }) => {
  await device.launchApp({ sessions: 230, path: "/rewards" });
  await captureScreen("rewards-avatars");

  await device.getButton(t("rewards.titles.name")).click();
  await captureScreen("rewards-titles");

  await device.scrollToEnd();
  await captureScreen("rewards-titles-end");

  await device.getButton(t("rewards.history.name")).click();
  await captureScreen("rewards-history");
});

test("a refused purchase", async ({ device, t, captureScreen }) => {
  await device.launchApp({ sessions: 230, path: "/rewards" });
  await device.getText(t("catalog.avatars.dragon")).scrollIntoViewIfNeeded();
  await captureScreen("rewards-avatars-end");

  await device.getText(t("catalog.avatars.dragon")).click();
  await captureScreen("avatar-refused");
});

test("a purchase", async ({ device, t, captureScreen }) => {
  await device.launchApp({ sessions: 230, path: "/rewards" });
  const name = t("catalog.avatars.cat");
  await device.getText(name).click();
  await captureScreen("avatar-affordable");

  await device.getButton(t("rewards.purchase.buy", { price: 50 })).click();
  await captureScreen("avatar-purchased");

  await device.closeSheetWith(t("rewards.equipLabel", { name }));
  await device.getButton(t("rewards.history.name")).click();
  await captureScreen("rewards-history-purchase");
});
