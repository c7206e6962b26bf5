import {
  createSyncedDevice,
  createTestDevice,
  getServerAccount,
  listServerChanges,
  logSession,
  type TestDevice,
} from "../client/tests/test-device";

async function syncPushToken(device: TestDevice, pushToken: string | null) {
  device.account.setPushToken(pushToken);
  await device.sync.syncNow();
}

function listUploads({ api }: TestDevice) {
  return api.requests.filter(({ route }) => route === "PUT /account").map(({ body }) => body);
}

test("a token is sent once in a launch", async () => {
  const device = createTestDevice();
  await syncPushToken(device, "ios:a");

  await syncPushToken(device, "ios:a");

  expect(listUploads(device)).toEqual([{ pushToken: "ios:a" }]);
});

test("a token is sent again at the next launch", async () => {
  const device = createTestDevice();
  await syncPushToken(device, "ios:a");

  await syncPushToken(createTestDevice(device), "ios:a");

  expect(listUploads(device)).toEqual([{ pushToken: "ios:a" }, { pushToken: "ios:a" }]);
});

test("a rotated token replaces the previous one", async () => {
  const device = createTestDevice();
  await syncPushToken(device, "ios:a");

  await syncPushToken(device, "ios:b");

  expect(getServerAccount(device).pushToken).toBe("ios:b");
});

test("the token follows a change of account", async () => {
  const device = createTestDevice();
  await syncPushToken(device, "ios:a");
  await device.account.deleteAccount();

  await device.sync.syncNow();

  expect(getServerAccount(device)).toMatchObject({ userId: "user-2", pushToken: "ios:a" });
});

test("denied permission withdraws the token that an earlier launch sent", async () => {
  const device = createTestDevice();
  await syncPushToken(device, "ios:a");

  await syncPushToken(createTestDevice(device), null);

  expect(getServerAccount(device).pushToken).toBeNull();
});

test("denied permission leaves another device's token alone", async () => {
  const device = await createSyncedDevice();
  getServerAccount(device).pushToken = "android:other-device";

  await syncPushToken(device, null);

  expect(getServerAccount(device).pushToken).toBe("android:other-device");
});

test("a failed upload is repeated by the next sync", async () => {
  const device = createTestDevice();
  device.api.setFailure("network_error", ({ route }) => route === "PUT /account");
  await syncPushToken(device, "ios:a");
  device.api.setFailure(null);

  await device.sync.syncNow();

  expect(getServerAccount(device).pushToken).toBe("ios:a");
});

test("a refused token does not block the records", async () => {
  const device = createTestDevice();
  logSession(device);
  device.api.setFailure(
    { status: 400, code: "invalid_request" },
    ({ route }) => route === "PUT /account",
  );

  await syncPushToken(device, "malformed token");

  expect(listServerChanges(device, "studySession")).toHaveLength(1);
});
