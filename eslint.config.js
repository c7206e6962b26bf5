const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/tests/**", "e2e/**"];

// Each layer may import only from the layers after it.
const APP_LAYERS = ["app", "src/components", "src/hooks", "src/lib"].map((layer) => [
  `apps/mobile/${layer}`,
]);
const CORE_LAYERS = [
  ["client"],
  ["account"],
  ["sync"],
  ["store", "api"],
  ["actions"],
  ["rewards"],
  ["progress"],
  ["settings", "materials", "sessions", "reviews", "scores", "timer"],
  ["input", "records"],
  ["dates"],
].map((layer) => layer.map((directory) => `packages/core/src/${directory}`));

function createLayerZones(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

const HERMES_MESSAGE = "Hermes does not implement it.";
const LOCAL_DATE_GETTERS = [
  "getFullYear",
  "getMonth",
  "getDate",
  "getDay",
  "getHours",
  "getMinutes",
  "getTimezoneOffset",
];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "playwright-report/",
    "packages/api-spec/api-types.ts",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } },
    },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@fukuro/**", group: "external" },
            { pattern: "~/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      // TypeScript reports the same errors without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...createLayerZones(APP_LAYERS),
            ...createLayerZones(CORE_LAYERS),
            ...createLayerZones([["dev"], ["apps"], ["packages"]]),
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["Temporal", "crypto", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        {
          object: "Intl",
          allowProperties: ["DateTimeFormat", "NumberFormat", "Collator"],
          message: HERMES_MESSAGE,
        },
        ...LOCAL_DATE_GETTERS.map((property) => ({
          property,
          message: "Hermes caches the device's UTC offset. Use @fukuro/core/dates.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
        },
      ],
    },
  },
]);
