import type { Page } from "@playwright/test";
import axe from "axe-core";

/** Scans `page` with axe, and describes each element with a serious or critical violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  // Loading axe takes longer than a scan, so each document loads it once.
  const isLoaded = await page.evaluate(() => "axe" in window);
  if (!isLoaded) await page.addScriptTag({ content: axe.source });

  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"], selectors: false });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
