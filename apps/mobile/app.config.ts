import type { ExpoConfig } from "expo/config";

import packageManifest from "./package.json";
import colors from "./src/styles/colors.json";

const APPLICATION_ID = "app.fukuro.mobile";

const fontDefinitions = [
  { weight: 400, name: "400Regular" },
  { weight: 500, name: "500Medium" },
  { weight: 600, name: "600SemiBold" },
  { weight: 700, name: "700Bold" },
].map(({ weight, name }) => ({
  weight,
  path: `../../node_modules/@expo-google-fonts/geist/${name}/Geist_${name}.ttf`,
}));

const config: ExpoConfig = {
  name: "Fukuro",
  slug: "fukuro",
  scheme: "fukuro",
  version: packageManifest.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: colors.dark.background,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    [
      "expo-notifications",
      {
        icon: "./assets/brand/notification-icon.png",
        color: colors.light.accent,
        defaultChannel: "reminders",
      },
    ],
    [
      // One family with four weights, so that Japanese fallback glyphs follow `fontWeight` too.
      "expo-font",
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Geist", fontDefinitions }] },
      },
    ],
    [
      "expo-splash-screen",
      {
        imageWidth: 160,
        image: "./assets/brand/splash-light.png",
        backgroundColor: colors.light.background,
        dark: { image: "./assets/brand/splash-dark.png", backgroundColor: colors.dark.background },
      },
    ],
  ],
};

export default config;
