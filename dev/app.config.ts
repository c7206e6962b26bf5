import type { ExpoConfig } from "expo/config";

import packageManifest from "../apps/mobile/package.json";

const config: ExpoConfig = {
  name: "Fukuro Dev",
  slug: "fukuro-dev",
  scheme: "fukuro-dev",
  version: packageManifest.version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "../apps/mobile/assets/brand/icon.png",
  ios: { bundleIdentifier: "app.fukuro.dev" },
  android: { package: "app.fukuro.dev" },
  web: { favicon: "../apps/mobile/assets/brand/icon.png" },
};

export default config;
