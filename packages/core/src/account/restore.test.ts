import {
  createServerAccount,
  createSyncedDevice,
  createTestDevice,
  EMAIL,
  getPendingChangeCount,
  getServerAccount,
  linkEmail,
  listServerChanges,
  listSessions,
  listSyncRequests,
  logSession,
  requestCode,
  startPausedSync,
} from "../client/tests/test-device";

/** A device with one session of its own, and a code for another account that has three. */
async function arrangeRestore() {
  const device = await createSyncedDevice();
  const serverAccount = createServerAccount(device.api, 3);
  return { device, serverAccount, input: await requestCode(device) };
}

describe("restoring another address", () => {
  test("needs the user's confirmation", () => {
    expect(createTestDevice().account.wouldReplaceData(EMAIL)).toBe(true);
  });

  test("replaces the stored records and the account", async () => {
    const { device, input } = await arrangeRestore();

    await device.account.restore(input);

    const relaunched = createTestDevice(device);
    expect(listSessions(relaunched)).toHaveLength(3);
    expect(relaunched.store.getState().account).toMatchObject({ userId: "user-2", email: EMAIL });
  });

  test("uploads nothing from the previous account's queue", async () => {
    const { device, input } = await arrangeRestore();
    logSession(device);

    await device.account.restore(input);
    await device.sync.syncNow();

    expect(listServerChanges(device, "studySession")).toHaveLength(3);
  });

  test("holds after a reinstall", async () => {
    const { device, input } = await arrangeRestore();
    await device.account.restore(input);
    const reinstalled = createTestDevice({ api: device.api, tokenStore: device.tokenStore });

    await reinstalled.sync.syncNow();

    expect(listSessions(reinstalled)).toHaveLength(3);
  });

  test("keeps the device's appearance", async () => {
    const { device, input } = await arrangeRestore();
    device.store.updateDeviceState({ appearance: "dark" });

    await device.account.restore(input);

    expect(device.store.getState().deviceState.appearance).toBe("dark");
  });

  test("changes nothing with a wrong code", async () => {
    const { device } = await arrangeRestore();
    const stateBefore = device.store.getState();

    const result = device.account.restore({ email: EMAIL, code: "999999" });

    await expect(result).rejects.toMatchObject({ code: "invalid_code" });
    expect(device.store.getState()).toBe(stateBefore);
  });

  test("cancels a running sync without reporting a failure", async () => {
    const { device, input } = await arrangeRestore();
    const finishSync = await startPausedSync(device);

    await device.account.restore(input);
    await finishSync();

    expect(device.store.getState().account.cursor).toBe("user-2:4");
    expect(device.sync.status.getState()).toEqual({
      isSyncing: false,
      isOffline: false,
      error: null,
    });
  });
});

describe("an interrupted restore", () => {
  test("of 900 sessions leaves the device's data and the server's copy untouched", async () => {
    const source = createTestDevice();
    const material = { id: logSession(source).materialId };
    for (let index = 1; index < 900; index += 1) logSession(source, { material });
    await source.sync.syncNow();
    await linkEmail(source);
    const device = await createSyncedDevice({ api: source.api });
    const input = await requestCode(device);
    const entriesBefore = device.storage.getEntries();
    const changeCountBefore = getServerAccount(source).changes.length;
    device.api.setFailure(
      "network_error",
      () => listSyncRequests(device).at(-1)?.since === "user-1:4000",
    );

    await expect(device.account.restore(input)).rejects.toMatchObject({ code: "offline" });

    expect(device.storage.getEntries()).toEqual(entriesBefore);
    expect(getServerAccount(source).changes).toHaveLength(changeCountBefore);
  });

  test("can be retried without a new code", async () => {
    const { device, input } = await arrangeRestore();
    device.api.setFailure("network_error", ({ route }) => route === "POST /sync");
    await expect(device.account.restore(input)).rejects.toMatchObject({ code: "offline" });
    device.api.setFailure(null);

    await device.account.restore(input);

    expect(listSessions(device)).toHaveLength(3);
  });

  test("that stored the token but not the records stays on the previous account", async () => {
    const { device, input, serverAccount } = await arrangeRestore();
    device.storage.failAfterWrites(0);
    await expect(device.account.restore(input)).rejects.toMatchObject({ code: "device_error" });
    device.storage.failAfterWrites(Infinity);
    const relaunched = createTestDevice(device);

    await relaunched.sync.syncNow();

    expect(relaunched.store.getState().account.userId).toBe("user-1");
    expect(listSessions(relaunched)).toHaveLength(1);
    expect(serverAccount.changes).toHaveLength(4);
  });

  test("that stored the records but kept both tokens moves to the restored account", async () => {
    const { device, input } = await arrangeRestore();
    device.store.subscribe(() => device.tokenStore.setLocked(true));
    await expect(device.account.restore(input)).rejects.toMatchObject({ code: "device_error" });
    device.tokenStore.setLocked(false);
    const relaunched = createTestDevice(device);

    await relaunched.sync.syncNow();

    expect(await device.tokenStore.get()).toBe('[{"userId":"user-2","token":"token-2"}]');
  });

  test("that wrote only its journal finishes at the next launch", async () => {
    const { device, input } = await arrangeRestore();
    device.storage.failAfterWrites(1);
    await device.account.restore(input);
    device.storage.failAfterWrites(Infinity);
    const relaunched = createTestDevice(device);

    await relaunched.sync.syncNow();

    expect(relaunched.store.getState().account.userId).toBe("user-2");
    expect(listSessions(relaunched)).toHaveLength(3);
  });
});

describe("restoring the address that the device last had", () => {
  async function createDeviceThatLostItsToken() {
    const device = await createSyncedDevice();
    await linkEmail(device);
    await device.tokenStore.remove();
    await device.sync.syncNow();
    return device;
  }

  test("needs no confirmation", async () => {
    const device = await createDeviceThatLostItsToken();

    expect(device.account.wouldReplaceData(EMAIL)).toBe(false);
  });

  test("merges the records that were logged in the meantime", async () => {
    const device = await createDeviceThatLostItsToken();
    const session = logSession(device);
    await device.sync.syncNow();

    await device.account.restore(await requestCode(device));
    await device.sync.syncNow();

    expect(device.store.getState().account.userId).toBe("user-1");
    expect(listServerChanges(device, "studySession").map(({ id }) => id)).toContain(session.id);
  });

  test("counts every record as pending until the restored account has it", async () => {
    const device = await createDeviceThatLostItsToken();

    await device.account.restore(await requestCode(device));

    expect(getPendingChangeCount(device)).toBe(11);
  });

  test("withdraws the offer to restore", async () => {
    const device = await createDeviceThatLostItsToken();

    await device.account.restore(await requestCode(device));

    expect(device.store.getState().notices).toEqual([]);
  });
});

test("restoring the device's own account under a new address keeps its unsent records", async () => {
  const device = await createSyncedDevice();
  getServerAccount(device).email = EMAIL;
  logSession(device);

  await device.account.restore(await requestCode(device));

  expect(listSessions(device)).toHaveLength(2);
});
