import { defineConfig } from "@playwright/test";

import {
  APP_PORT,
  API_PORT,
  getChromiumPath,
  getServerEnvironment,
} from "./e2e/support/environment";

const SCREEN_SIZES = { small: { width: 320, height: 568 }, regular: { width: 390, height: 844 } };

// One project for each combination, named like `screens-dark-en-regular`.
const screenProjects = (["dark", "light"] as const).flatMap((colorScheme) =>
  ["en", "ja"].flatMap((locale) =>
    Object.entries(SCREEN_SIZES).map(([sizeName, viewport]) => ({
      name: `screens-${colorScheme}-${locale}-${sizeName}`,
      testDir: "e2e/screens",
      use: {
        colorScheme,
        locale,
        viewport,
        deviceScaleFactor: 2,
        reducedMotion: "reduce" as const,
        // A new browser window costs more CPU time than loading the app.
        reuseContext: true,
      },
    })),
  ),
);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  projects: [{ name: "flows", testDir: "e2e/flows" }, ...screenProjects],
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: SCREEN_SIZES.regular,
    hasTouch: true,
    actionTimeout: 15_000,
    colorScheme: "dark",
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    screenshot: "only-on-failure",
    // Without a graphics card, emulating one takes more CPU time than drawing in software.
    launchOptions: { executablePath: getChromiumPath(), args: ["--disable-gpu"] },
  },
  webServer: [
    {
      command: "npm run dev:server",
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: getServerEnvironment({ port: API_PORT, databaseSuffix: "e2e" }),
    },
    {
      command: `serve dev/dist --single --no-compression --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT}`,
      url: `http://127.0.0.1:${APP_PORT}`,
      env: { NO_UPDATE_CHECK: "1" },
    },
  ],
});
