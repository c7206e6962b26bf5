import type { TFunction } from "i18next";

import { createI18n } from "~/lib/i18n";

import { listSeriousViolations } from "./accessibility";
import { expect, test as deviceTest } from "./fixtures";

/** With reduced motion, only scrolling and the segmented control still animate. */
const ANIMATION_DURATION_MS = 500;

interface ScreenFixtures {
  /** Translates into the project's language, to find controls by their names. */
  t: TFunction;
  /** Saves `screenshots/<project>/<name>.png`, and fails on a serious accessibility violation. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = deviceTest.extend<ScreenFixtures>({
  page: async ({ page, viewport }, provide) => {
    const hasNotch = viewport!.height > 800;
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });
    await provide(page);
    // The next test reuses this context.
    await page.context().setOffline(false);
    await session.detach();
  },
  t: ({ locale }, provide) => provide(createI18n(locale === "ja" ? "ja" : "en").t),
  captureScreen: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name.replace("screens-", "")}/${name}.png`,
      });

      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }),
});
