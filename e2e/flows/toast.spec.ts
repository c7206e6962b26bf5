import { expect, test } from "../support/fixtures";

test("a toast is never on the screen together with the previous one", async ({ device, page }) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.logSession({ minutes: "5" });
  await expect(device.getText("Saved Word Book")).toBeVisible();
  // Pausing keeps an exit animation on the screen, however fast the machine is.
  await page.addStyleTag({ content: "* { animation-play-state: paused !important }" });

  await device.logSession({ newMaterialName: "Podcast", minutes: "5" });

  await expect(page.getByRole("status")).toHaveText([/^Saved Podcast/]);
});
