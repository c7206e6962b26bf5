import AxeBuilder from "@axe-core/playwright";
import type { TFunction } from "i18next";

import { createI18n } from "~/lib/i18n";

import { expect, test as deviceTest } from "./fixtures";

/** Longer than the app's slowest transition. */
const ANIMATION_DURATION_MS = 800;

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
  },
  t: ({ locale }, provide) => provide(createI18n(locale === "ja" ? "ja" : "en").t),
  captureScreen: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name.replace("screens-", "")}/${name}.png`,
      });

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(seriousViolations, name).toEqual([]);
    }),
});
