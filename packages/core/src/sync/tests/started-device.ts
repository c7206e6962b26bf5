import { createSyncedDevice } from "../../client/tests/test-device";

/** Fakes the timers, and fixes the jitter so that each backoff takes its full delay. */
export function installDeterministicTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
    jest.spyOn(Math, "random").mockReturnValue(0.999_999_9);
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** A synced device in the foreground, with an empty request log. */
export async function createStartedDevice() {
  const device = await createSyncedDevice();
  device.sync.start();
  await device.sync.syncNow();
  device.api.requests.length = 0;
  return device;
}
