import { createStartedDevice, installDeterministicTimers } from "./tests/started-device";
import type { FakeFailure } from "../../../../dev/fakes/fake-api";
import {
  createTestDevice,
  getPendingChangeCount,
  listSyncRequests,
  logSession,
} from "../client/tests/test-device";

installDeterministicTimers();

describe("in the foreground", () => {
  test("starting sends the queue", async () => {
    const device = createTestDevice();
    logSession(device);

    device.sync.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(getPendingChangeCount(device)).toBe(0);
  });

  test("a burst of saves is sent in one request", async () => {
    const device = await createStartedDevice();

    logSession(device);
    await jest.advanceTimersByTimeAsync(100);
    logSession(device);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listSyncRequests(device).map(({ changes }) => changes.length)).toEqual([16]);
  });

  test("one sync runs at a time", async () => {
    const device = await createStartedDevice();
    device.api.pauseResponses();
    void device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    void device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listSyncRequests(device)).toHaveLength(1);
    expect(device.sync.status.getState().isSyncing).toBe(true);
  });

  test("calls that wait for the same sync share one request", async () => {
    const device = await createStartedDevice();

    await Promise.all([device.sync.syncNow(), device.sync.syncNow(), device.sync.syncNow()]);

    expect(listSyncRequests(device)).toHaveLength(1);
  });
});

describe("without a connection", () => {
  test("the status is offline and no request is made", async () => {
    const device = await createStartedDevice();
    device.connectivity.setOnline(false);

    logSession(device);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.sync.status.getState().isOffline).toBe(true);
    expect(device.api.requests).toEqual([]);
  });

  test("reconnecting sends the queue at once", async () => {
    const device = await createStartedDevice();
    device.connectivity.setOnline(false);
    logSession(device);
    await jest.advanceTimersByTimeAsync(60_000);

    device.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPendingChangeCount(device)).toBe(0);
    expect(device.sync.status.getState().isOffline).toBe(false);
  });
});

describe("after a failure", () => {
  test.each<[FakeFailure, boolean]>([
    ["network_error", true],
    ["lost_response", true],
    ["captive_portal", true],
    [{ status: 408, code: "invalid_request" }, true],
    [{ status: 429, code: "rate_limited" }, true],
    [{ status: 503, code: "database_unavailable" }, true],
    [{ status: 400, code: "invalid_request" }, false],
    [{ status: 413, code: "payload_too_large" }, false],
  ])("%j keeps the queue, with isOffline=%s", async (failure, isOffline) => {
    const device = await createStartedDevice();
    device.api.setFailure(failure);
    logSession(device);

    await device.sync.syncNow();

    expect(getPendingChangeCount(device)).toBe(8);
    expect(device.sync.status.getState()).toMatchObject({ isOffline, isSyncing: false });
  });

  test("retries come after 1, 2 and 4 seconds", async () => {
    const device = await createStartedDevice();
    device.api.setFailure("network_error");

    await device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(7_000);

    expect(listSyncRequests(device)).toHaveLength(4);
  });

  test("no retry comes before Retry-After", async () => {
    const device = await createStartedDevice();
    device.api.setFailure({ status: 429, code: "rate_limited", retryAfterSeconds: 20 });

    await device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(19_999);

    expect(listSyncRequests(device)).toHaveLength(1);
  });

  test("a save sends nothing before Retry-After", async () => {
    const device = await createStartedDevice();
    device.api.setFailure({ status: 429, code: "rate_limited", retryAfterSeconds: 20 });
    await device.sync.syncNow();

    logSession(device);
    await jest.advanceTimersByTimeAsync(19_999);

    expect(listSyncRequests(device)).toHaveLength(1);
  });

  test("a successful retry sends the queue and clears the status", async () => {
    const device = await createStartedDevice();
    device.api.setFailure("network_error");
    logSession(device);
    await device.sync.syncNow();
    device.api.setFailure(null);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPendingChangeCount(device)).toBe(0);
    expect(device.sync.status.getState()).toEqual({
      isSyncing: false,
      isOffline: false,
      error: null,
    });
  });
});

describe("in the background", () => {
  test("a save made just before stopping is still sent", async () => {
    const device = await createStartedDevice();
    logSession(device);

    device.sync.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(getPendingChangeCount(device)).toBe(0);
  });

  test("a failed sync is not retried", async () => {
    const device = await createStartedDevice();
    device.api.setFailure("network_error");
    logSession(device);

    device.sync.stop();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listSyncRequests(device)).toHaveLength(1);
  });
});
