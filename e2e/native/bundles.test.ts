import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { exportNativeBundles } from "./export-bundles";

const MAX_BUNDLE_BYTES = 6_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "fukuro-bundles-"));
after(() => rmSync(outputDirectory, { recursive: true }));

for (const [platform, bundlePath] of Object.entries(exportNativeBundles(outputDirectory))) {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const sources: string[] = sourceMap.sources;

  test(`the ${platform} bundle holds the compiled styles`, () => {
    const index = sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`));

    assert.match(sourceMap.sourcesContent[index], /rounded-card/);
  });

  test(`the ${platform} bundle holds the routes`, () => {
    assert.ok(sources.includes("/apps/mobile/app/(tabs)/index.tsx"));
  });

  test(`the ${platform} bundle holds nothing from dev/ or the tests`, () => {
    const unexpectedSources = sources.filter((source) =>
      /^\/(dev|(apps|packages)\/.*\/tests)\//.test(source),
    );

    assert.deepEqual(unexpectedSources, []);
  });

  test(`the ${platform} bundle is at most 6 MB`, () => {
    const { size } = statSync(bundlePath);

    assert.ok(size <= MAX_BUNDLE_BYTES, `size=${size}`);
  });
}
