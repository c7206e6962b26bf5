import type { ExpoConfig } from "expo/config";

import packageManifest from "./package.json";
import colors from "./src/styles/colors.json";

const APPLICATION_ID = "app.fukuro.mobile";

/** The template and the libraries' manifests declare these for features that the app lacks. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-secure-store's biometric prompt
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-application's install referrer
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications' launcher badges
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    // By default, Android mirrors the English layout on a phone set to Arabic or Hebrew.
    ["expo-localization", { supportedLocales: ["en", "ja"], supportsRTL: false }],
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
