import type { FakeFailure } from "../../../../dev/fakes/fake-api";
import {
  createSyncedDevice,
  createTestDevice,
  getServerAccount,
  listServerChanges,
  listSessions,
  logSession,
  startPausedSync,
} from "../client/tests/test-device";

test("deleting removes the server's and the device's data", async () => {
  const device = await createSyncedDevice();
  const serverAccount = getServerAccount(device);

  await device.account.deleteAccount();

  expect(serverAccount.isDeleted).toBe(true);
  expect(device.storage.getAllKeys().filter((key) => key.includes("/"))).toEqual([
    "tables/preferences/all",
    "tables/profile/all",
  ]);
});

test("the next sync starts an empty account without a notice", async () => {
  const device = await createSyncedDevice();
  await device.account.deleteAccount();

  await device.sync.syncNow();

  expect(getServerAccount(device)).toMatchObject({ userId: "user-2", changes: [] });
  expect(device.store.getState().notices).toEqual([]);
});

test("a session that is logged right after the deletion is kept", async () => {
  const device = await createSyncedDevice();
  await device.account.deleteAccount();
  logSession(device, { note: "A new start" });

  await device.sync.syncNow();

  expect(listServerChanges(device, "studySession")).toMatchObject([
    { data: { note: "A new start" } },
  ]);
});

test("deleting needs a connection", async () => {
  const device = await createSyncedDevice();
  device.connectivity.setOnline(false);

  await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: "offline" });

  expect(listSessions(device)).toHaveLength(1);
});

test("deleting needs a connection also when the token is lost", async () => {
  const { api, storage } = await createSyncedDevice();
  const device = createTestDevice({ api, storage });
  device.connectivity.setOnline(false);

  await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: "offline" });

  expect(listSessions(device)).toHaveLength(1);
});

test("an account that never reached the server is deleted without a connection", async () => {
  const device = createTestDevice();
  logSession(device);
  device.connectivity.setOnline(false);

  await device.account.deleteAccount();

  expect(listSessions(device)).toEqual([]);
});

test.each<FakeFailure>(["network_error", "captive_portal", { status: 500, code: "server_error" }])(
  "the device's data stays after %j",
  async (failure) => {
    const device = await createSyncedDevice();
    device.api.setFailure(failure);

    await expect(device.account.deleteAccount()).rejects.toThrow("Request failed");

    expect(listSessions(device)).toHaveLength(1);
  },
);

test("deleting does not wait for the response of a running sync", async () => {
  const device = await createSyncedDevice();
  await startPausedSync(device);

  await device.account.deleteAccount();

  expect(listSessions(device)).toEqual([]);
});

describe("a deletion whose response was lost", () => {
  async function dropDeletionResponse() {
    const device = await createSyncedDevice();
    device.api.setFailure("lost_response");
    await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: "offline" });
    device.api.setFailure(null);
    return device;
  }

  test("is finished by a second attempt", async () => {
    const device = await dropDeletionResponse();

    await device.account.deleteAccount();

    expect(listSessions(device)).toEqual([]);
  });

  test("is finished by the next sync", async () => {
    const device = await dropDeletionResponse();

    await device.sync.syncNow();

    expect(listSessions(device)).toEqual([]);
  });
});
