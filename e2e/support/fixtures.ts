import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { Device } from "./device";

/** Chromium's own reports of a failed request, which the offline and refusal flows cause. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
/** The segmented control asks for the native animation driver, which only a phone has. */
const NATIVE_DRIVER_MESSAGE = "Animated: `useNativeDriver` is not supported";

function isAppErrorOrWarning(message: ConsoleMessage) {
  return (
    ["error", "warning"].includes(message.type()) &&
    !NETWORK_MESSAGE_PATTERN.test(message.text()) &&
    !message.text().startsWith(NATIVE_DRIVER_MESSAGE)
  );
}

/** Provides a device, and fails the test if its app logs an error or a warning. */
async function provideDevice(page: Page, provide: (device: Device) => Promise<void>) {
  const loggedMessages: string[] = [];
  page.on("pageerror", (error) => loggedMessages.push(error.message));
  page.on(
    "console",
    (message) => isAppErrorOrWarning(message) && loggedMessages.push(message.text()),
  );
  await provide(new Device(page));
  expect(loggedMessages).toEqual([]);
}

export const test = baseTest.extend<{ device: Device; secondDevice: Device }>({
  device: ({ page }, provide) => provideDevice(page, provide),
  secondDevice: async ({ browser }, provide) => {
    const context: BrowserContext = await browser.newContext();
    await provideDevice(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
