import { buyAvatar, deleteSession } from "../actions";
import {
  createSyncedDevice,
  createTestDevice,
  editSession,
  getPendingChangeCount,
  getServerAccount,
  listServerChanges,
  listSessions,
  listSyncRequests,
  logSession,
  NOW,
  saveRecords,
  startPausedSync,
  type TestDevice,
} from "../client/tests/test-device";
import type { Change, RecordChange } from "../records";
import { buildCoinEntry, buildScore, buildSession } from "../tests";
import { encodeChange } from "./wire-format";

function addServerChanges(device: TestDevice, changes: RecordChange[]) {
  getServerAccount(device).changes.push(...changes.map(encodeChange));
}

function buildSessionChanges(length: number): RecordChange[] {
  return Array.from({ length }, () => ({ entity: "studySession", record: buildSession() }));
}

describe("uploading", () => {
  test("empties the queue and records the time", async () => {
    const device = createTestDevice();
    logSession(device);

    await device.sync.syncNow();

    expect(getPendingChangeCount(device)).toBe(0);
    expect(device.store.getState().account.lastSyncedAt).toBe(NOW);
  });

  test("sends parents before their children, in batches", async () => {
    const device = createTestDevice({ maxBatchSize: 4 });
    logSession(device);

    await device.sync.syncNow();

    expect(
      listSyncRequests(device).map(({ changes }) => changes.map(({ entity }) => entity)),
    ).toEqual([
      ["material", "studySession", "reviewTask", "reviewTask"],
      ["reviewTask", "reviewTask", "reviewTask", "coinEntry"],
      ["ownedItem"],
    ]);
  });

  test("sends at most 500 changes in a request", async () => {
    const device = createTestDevice();
    saveRecords(
      device,
      Array.from({ length: 501 }, () => ({ entity: "coinEntry", record: buildCoinEntry() })),
    );

    await device.sync.syncNow();

    expect(listSyncRequests(device).map(({ changes }) => changes.length)).toEqual([500, 1]);
  });

  test("sends an offline purchase after the earning that paid for it", async () => {
    const device = createTestDevice({ maxBatchSize: 1 });
    // The purchase shares the partition `ca` with the first earning, ahead of the second.
    saveRecords(device, [
      { entity: "coinEntry", record: buildCoinEntry({ refId: "ca01", amount: 40 }) },
      { entity: "coinEntry", record: buildCoinEntry({ refId: "ff01", amount: 10 }) },
    ]);
    device.store.dispatch(buyAvatar, { avatarId: "cat" });

    await device.sync.syncNow();

    const ids = listServerChanges(device, "coinEntry").map(({ id }) => id);
    expect(ids).toEqual(["session:ca01", "session:ff01", "purchase:cat"]);
  });

  test("sends a tombstone as a delete", async () => {
    const device = await createSyncedDevice();
    device.store.dispatch(deleteSession, { id: device.session.id });

    await device.sync.syncNow();

    expect(listServerChanges(device, "studySession").at(-1)).toMatchObject({
      op: "delete",
      updatedAt: "2027-01-09T03:00:00.001Z",
    });
  });

  test("sends an edit that was made during the request", async () => {
    const device = await createSyncedDevice();
    editSession(device, device.session, { minutes: 40 });
    const finishSync = await startPausedSync(device);
    editSession(device, device.session, { minutes: 50 });

    await finishSync();

    expect(listServerChanges(device, "studySession").at(-1)?.data).toMatchObject({ minutes: 50 });
  });

  test("sends every record again, tombstones included, if the cursor is refused", async () => {
    const device = await createSyncedDevice();
    device.store.dispatch(deleteSession, { id: device.session.id });
    await device.sync.syncNow();
    getServerAccount(device).changes.length = 0;
    device.store.updateAccount({ cursor: "previous-epoch:15" });

    await device.sync.syncNow();

    expect(getServerAccount(device).changes).toHaveLength(11);
    expect(listServerChanges(device, "studySession")).toMatchObject([{ op: "delete" }]);
  });
});

describe("downloading", () => {
  test("applies another device's edit without queueing it", async () => {
    const device = await createSyncedDevice();
    addServerChanges(device, [
      { entity: "studySession", record: { ...device.session, minutes: 45 } },
    ]);

    await device.sync.syncNow();

    expect(listSessions(device)).toMatchObject([{ minutes: 45 }]);
    expect(listSyncRequests(device).at(-1)?.changes).toEqual([]);
  });

  test("does not overwrite a record that was saved during the request", async () => {
    const device = await createSyncedDevice();
    addServerChanges(device, [
      { entity: "studySession", record: { ...device.session, minutes: 45 } },
    ]);
    const finishSync = await startPausedSync(device);
    editSession(device, device.session, { minutes: 50 });

    await finishSync();

    expect(listSessions(device)).toMatchObject([{ minutes: 50 }]);
  });

  test("follows every page", async () => {
    const device = await createSyncedDevice();
    addServerChanges(device, buildSessionChanges(4_500));

    await device.sync.syncNow();

    expect(listSessions(device)).toHaveLength(4_501);
  });

  test("stores nothing if a later page fails", async () => {
    const device = await createSyncedDevice();
    addServerChanges(device, buildSessionChanges(2_500));
    const stateBefore = device.store.getState();
    device.api.setFailure("network_error", () => listSyncRequests(device).length === 3);

    await device.sync.syncNow();

    expect(device.store.getState()).toBe(stateBefore);
  });

  test("unlocks and uploads a title that the downloaded records earn", async () => {
    const device = await createSyncedDevice();
    addServerChanges(device, [{ entity: "scoreRecord", record: buildScore() }]);

    await device.sync.syncNow();

    expect(device.store.getState().deviceState.uncelebratedTitleIds).toContain("test-taker");
    expect(listServerChanges(device, "ownedItem").at(-1)?.id).toBe("test-taker");
  });

  test("skips an entity that only a newer server knows", async () => {
    const device = await createSyncedDevice();
    const change = encodeChange({ entity: "scoreRecord", record: buildScore() });
    getServerAccount(device).changes.push({ ...change, entity: "flashcard" } as unknown as Change);

    await device.sync.syncNow();

    expect(device.sync.status.getState().error).toBeNull();
  });
});
