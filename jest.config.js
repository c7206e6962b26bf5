const path = require("node:path");

const APP_DIRECTORY = path.join(__dirname, "apps/mobile");

// These packages ship ES modules or JSX, which Jest cannot run untransformed.
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@gorhom",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "nativewind",
  "sonner-native",
  "standard-navigation",
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: APP_DIRECTORY,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: path.join(APP_DIRECTORY, "babel.config.js"),
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
      "\\.mjs$": ["babel-jest", { presets: ["babel-preset-expo"] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/tests/support/svg-mock.ts",
      "^~/(.*)": "<rootDir>/src/$1",
      // Metro bundles the source too. In the CommonJS build, the gesture callbacks are not worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^lucide-react-native/icons/(.*)": `${__dirname}/node_modules/lucide-react-native/dist/cjs/icons/$1`,
    },
  };
}

module.exports = {
  // The first screen test loads every route, which takes minutes with an empty transform cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: "core",
      testMatch: ["<rootDir>/{packages,dev}/**/*.test.ts"],
      transform: { "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
    },
    createAppProject("ios"),
    createAppProject("android"),
  ],
};
