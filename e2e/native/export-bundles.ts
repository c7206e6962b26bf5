import { readFileSync } from "node:fs";
import path from "node:path";

import { APP_DIRECTORY, runExpo } from "./expo-cli";

/** Exports the production Hermes bundles, each with a `.map` file beside it, and returns their paths. */
export function exportNativeBundles(outputDirectory: string): { ios: string; android: string } {
  runExpo(APP_DIRECTORY, ["export", "--source-maps", "--output-dir", outputDirectory]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
  );
  return {
    ios: path.join(outputDirectory, fileMetadata.ios.bundle),
    android: path.join(outputDirectory, fileMetadata.android.bundle),
  };
}
