import {
  createSyncedDevice,
  createTestDevice,
  EMAIL,
  getPendingChangeCount,
  getServerAccount,
  linkEmail,
  listServerChanges,
  listSessions,
  logSession,
} from "../client/tests/test-device";

describe("on the first launch", () => {
  test("the device registers with its time zone and language", async () => {
    const device = createTestDevice();

    await device.sync.syncNow();

    expect(device.api.requests[0]).toEqual({
      route: "POST /accounts",
      body: { timeZone: "Asia/Tokyo", language: "en" },
    });
    expect(device.store.getState().account.userId).toBe("user-1");
  });

  test("a time zone that the server refuses does not block the backup", async () => {
    const device = createTestDevice();
    logSession(device);
    device.api.setFailure({ status: 400, code: "invalid_request" }, ({ body }) =>
      JSON.stringify(body).includes("Asia/Tokyo"),
    );

    await device.sync.syncNow();

    expect(listServerChanges(device, "studySession")).toHaveLength(1);
  });

  test("a time zone that the server refuses is replaced by its UTC offset", async () => {
    const device = createTestDevice();
    device.api.setFailure({ status: 400, code: "invalid_request" }, ({ body }) =>
      JSON.stringify(body).includes("Asia/Tokyo"),
    );

    await device.sync.syncNow();

    expect(device.api.requests[1]?.body).toEqual({ timeZone: "Etc/GMT-9", language: "en" });
  });

  test("overlapping operations register one account", async () => {
    const device = createTestDevice();

    await Promise.all([device.account.requestCode(EMAIL), device.sync.syncNow()]);

    expect(device.api.server.accounts).toHaveLength(1);
  });
});

describe("when the account was deleted on another device", () => {
  test("the records are erased, a new account starts, and the user is told", async () => {
    const device = await createSyncedDevice();
    getServerAccount(device).isDeleted = true;

    await device.sync.syncNow();

    expect(listSessions(device)).toEqual([]);
    expect(getServerAccount(device)).toMatchObject({ userId: "user-2", changes: [] });
    expect(device.store.getState().notices).toEqual([{ type: "accountDeleted" }]);
  });

  test("records that were logged after a reinstall are kept", async () => {
    const previous = await createSyncedDevice();
    getServerAccount(previous).isDeleted = true;
    const device = createTestDevice({ api: previous.api, tokenStore: previous.tokenStore });
    logSession(device, { note: "After the reinstall" });

    await device.sync.syncNow();

    expect(listServerChanges(device, "studySession")).toMatchObject([
      { data: { note: "After the reinstall" } },
    ]);
  });
});

describe("when the server does not know the token", () => {
  test("the device registers again and uploads everything", async () => {
    const device = await createSyncedDevice();
    Object.assign(getServerAccount(device), { token: "another-token" });

    await device.sync.syncNow();

    expect(device.store.getState().account.userId).toBe("user-2");
    expect(listServerChanges(device, "studySession")).toHaveLength(1);
    expect(device.store.getState().notices).toEqual([]);
  });

  test("a restore is offered for the address that was linked", async () => {
    const device = await createSyncedDevice();
    await linkEmail(device);
    Object.assign(getServerAccount(device), { token: "another-token" });

    await device.sync.syncNow();

    expect(device.store.getState()).toMatchObject({
      account: { email: null },
      notices: [{ type: "restoreOffered", email: "learner@example.com" }],
    });
  });
});

test("records without a token are uploaded to a new account", async () => {
  const { api, storage } = await createSyncedDevice();
  const device = createTestDevice({ api, storage });

  await device.sync.syncNow();

  expect(device.store.getState().account.userId).toBe("user-2");
  expect(listServerChanges(device, "studySession")).toHaveLength(1);
});

test("a reinstall with the token still in the keychain brings all 200 sessions back", async () => {
  const previous = createTestDevice();
  for (let index = 0; index < 200; index += 1) logSession(previous);
  await previous.sync.syncNow();
  const device = createTestDevice({ api: previous.api, tokenStore: previous.tokenStore });

  await device.sync.syncNow();

  expect(listSessions(device)).toHaveLength(200);
  expect(device.store.getState().deviceState.uncelebratedTitleIds).toEqual([]);
});

test("a locked keychain keeps the queue and never leads to a registration", async () => {
  const device = await createSyncedDevice();
  logSession(device);
  device.tokenStore.setLocked(true);

  await device.sync.syncNow();

  expect(device.api.server.accounts).toHaveLength(1);
  expect(getPendingChangeCount(device)).toBe(8);
  expect(device.sync.status.getState().error?.code).toBe("device_error");
});
