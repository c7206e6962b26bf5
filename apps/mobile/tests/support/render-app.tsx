import path from "node:path";

import { createApiClient } from "@fukuro/core/api";
import type { DeviceLocale, EntityName, Tables } from "@fukuro/core/records";
import { type DeviceState, openStore } from "@fukuro/core/store";
import { generateTestId, TODAY } from "@fukuro/core/tests";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import { ServicesContext } from "~/hooks/use-services";

import { advanceTime } from "./interactions";
import { createFakeApi } from "../../../../dev/fakes/fake-api";
import { createFakeConnectivity } from "../../../../dev/fakes/fake-connectivity";
import { createFakePushService } from "../../../../dev/fakes/fake-push-service";
import { createFakeSocket } from "../../../../dev/fakes/fake-socket";
import { createFakeTokenStore } from "../../../../dev/fakes/fake-token-store";
import { createMemoryStorage } from "../../../../dev/fakes/memory-storage";
import { storeTables } from "../../../../dev/seed";

const APP_DIRECTORY = path.join(__dirname, "../../app");

export function createFakeServices() {
  const fakeApi = createFakeApi();
  /** A test changes it to move the device. */
  const deviceLocale: DeviceLocale = { timeZone: "Asia/Tokyo", language: "en" };
  return {
    fakeApi,
    deviceLocale,
    api: createApiClient({ baseUrl: "https://api.test", fetch: fakeApi }),
    storage: createMemoryStorage(),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    push: createFakePushService("ios:token"),
    openSocket: createFakeSocket,
    clock: { now: () => Date.now() },
    generateId: generateTestId,
    getDeviceDefaults: () => ({ ...deviceLocale }),
    getFirstWeekday: () => 1,
  };
}

/** Fake services whose server rejects every change to `rejectedEntity`. */
export function createRejectingServices(rejectedEntity: EntityName) {
  const services = createFakeServices();
  services.fakeApi.server.getRejectionCode = ({ entity }) =>
    entity === rejectedEntity ? "invalid" : null;
  return services;
}

interface RenderOptions {
  url?: string;
  /** By default, noon in Tokyo on `TODAY`. */
  now?: string;
  tables?: Tables;
  deviceState?: Partial<DeviceState>;
  services?: ReturnType<typeof createFakeServices>;
}

/** Renders the real routes on fake services and fake timers, and waits for the first sync. */
export async function renderApp({
  url = "/",
  now = `${TODAY}T12:00:00+09:00`,
  tables,
  deviceState,
  services = createFakeServices(),
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  AppState.currentState = "active";
  if (tables) storeTables(services, tables);
  if (deviceState) openStore(services).updateDeviceState(deviceState);

  renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);

  /** Reads what the next launch would find in the storage. */
  function getStoredState() {
    return openStore({
      ...services,
      storage: createMemoryStorage(services.storage.getEntries()),
    }).getState();
  }

  return { ...services, getStoredState };
}
