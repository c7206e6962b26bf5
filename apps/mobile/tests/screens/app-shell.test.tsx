import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const OFFLINE_MESSAGE = "Offline – changes will sync.";

describe("the offline banner", () => {
  test("shows without a connection", async () => {
    const { connectivity } = await renderApp();

    await act(async () => connectivity.setOnline(false));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test("shows while the server fails", async () => {
    const services = createFakeServices();
    services.fakeApi.setFailure("captive_portal");

    await renderApp({ services });

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test("is hidden once a retry succeeds", async () => {
    const services = createFakeServices();
    services.fakeApi.setFailure("network_error");
    await renderApp({ services });

    services.fakeApi.setFailure(null);
    await advanceTime(60_000);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

test("a pull to refresh keeps its spinner from the first render", async () => {
  await renderApp();

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  await advanceTime(0);
});

describe("the recovery screen", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  /** Syncs one session, overwrites the value of `key`, and launches the app again. */
  async function relaunchWithStoredValue(key, value) {
    const services = await renderApp({ tables: buildLog([{}]) });
    screen.unmount();
    services.storage.set(key, value);
    const entries = services.storage.getEntries();
    await renderApp({ services });
    return { storage: services.storage, entries };
  }

  async function continueFromBackup() {
    await pressButton("Use my backup");
    await pressButton("Continue from backup");
  }

  test("explains unreadable data and leaves it unchanged", async () => {
    const { storage, entries } = await relaunchWithStoredValue("account", "{");

    expect(screen.getByText("Your log couldn’t be opened")).toBeVisible();
    expect(storage.getEntries()).toEqual(entries);
  });

  test("changes nothing before the use of the backup is confirmed", async () => {
    const { storage, entries } = await relaunchWithStoredValue("account", "{");

    await pressButton("Use my backup");

    expect(storage.getEntries()).toEqual(entries);
  });

  test("opens the server's copy after the confirmation", async () => {
    await relaunchWithStoredValue("account", "{");

    await continueFromBackup();

    expect(screen.getByRole("button", { name: "Balance: 10 coins" })).toBeVisible();
  });

  test("asks for free space if the unreadable data cannot be kept", async () => {
    const { storage } = await relaunchWithStoredValue("account", "{");
    storage.failAfterWrites(0);

    await continueFromBackup();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Free up some space/);
  });

  test("does not offer the backup for data of a newer version", async () => {
    await relaunchWithStoredValue("formatVersion", "2");

    expect(screen.getByText("Update Fukuro to open your log")).toBeVisible();
    expect(screen.queryByText("Use my backup")).toBeNull();
  });

  test("returns to the app after a failed render", async () => {
    const services = createFakeServices();
    const getFirstWeekday = jest.spyOn(services, "getFirstWeekday").mockImplementation(() => {
      throw new Error("Injected render failure");
    });
    await renderApp({ services, tables: buildLog([{}]) });
    getFirstWeekday.mockRestore();

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Add study" })).toBeVisible();
  });
});
