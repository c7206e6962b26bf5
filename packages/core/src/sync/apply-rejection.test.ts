import { buyAvatar, completeReview, deleteSession, saveMaterial } from "../actions";
import {
  createSyncedDevice,
  createTestDevice,
  editSession,
  getPendingChangeCount,
  listServerChanges,
  listSessions,
  logSession,
  rejectEntities,
  saveRecords,
  startPausedSync,
} from "../client/tests/test-device";
import { listLiveRecords } from "../records";
import { selectCoinBalance } from "../rewards";
import { selectIsNotBackedUp } from "../store";
import { buildCoinEntry } from "../tests";

const INVALID_SESSION = { studySession: "invalid", reviewTask: "parent_not_found" } as const;
const INVALID_MATERIAL = {
  material: "invalid",
  studySession: "parent_not_found",
  reviewTask: "parent_not_found",
} as const;

test("a rejected edit is replaced by the server's version", async () => {
  const device = await createSyncedDevice();
  editSession(device, device.session, { minutes: 45 });
  rejectEntities(device, { studySession: "invalid" });

  await device.sync.syncNow();

  expect(listSessions(device)).toMatchObject([{ minutes: 30 }]);
  expect(device.store.getState()).toMatchObject({
    rejectedRecords: [],
    notices: [{ type: "changeRejected", entity: "studySession", outcome: "reverted" }],
  });
});

test("a rejected new session stays on the device with its tasks, marked as not backed up", async () => {
  const device = createTestDevice();
  const { id } = logSession(device);
  rejectEntities(device, INVALID_SESSION);

  await device.sync.syncNow();

  const state = device.store.getState();
  expect(listSessions(device)).toHaveLength(1);
  expect(listLiveRecords(state.tables.reviewTask)).toHaveLength(5);
  expect(selectIsNotBackedUp(state, { entity: "studySession", id })).toBe(true);
  expect(getPendingChangeCount(device)).toBe(0);
});

test("rejected sessions and their tasks give one notice", async () => {
  const device = createTestDevice();
  logSession(device);
  logSession(device);
  rejectEntities(device, INVALID_SESSION);

  await device.sync.syncNow();

  expect(device.store.getState().notices).toEqual([
    { type: "changeRejected", entity: "studySession", outcome: "notBackedUp" },
  ]);
});

test("a rejected delete of a record that the server never had is not reported", async () => {
  const device = createTestDevice();
  device.store.dispatch(deleteSession, { id: logSession(device).id });
  rejectEntities(device, INVALID_SESSION);

  await device.sync.syncNow();

  expect(device.store.getState()).toMatchObject({ rejectedRecords: [], notices: [] });
});

test("saving a rejected material again uploads it with its sessions and tasks", async () => {
  const device = createTestDevice();
  const { materialId } = logSession(device);
  rejectEntities(device, INVALID_MATERIAL);
  await device.sync.syncNow();
  rejectEntities(device, {});
  device.store.dispatch(saveMaterial, { id: materialId, name: "Renamed", type: "app" });

  await device.sync.syncNow();

  expect(listServerChanges(device, "studySession")).toHaveLength(1);
  expect(listServerChanges(device, "reviewTask")).toHaveLength(5);
  expect(device.store.getState().rejectedRecords).toEqual([]);
});

test("a material that is corrected during the request is uploaded with its children", async () => {
  const device = createTestDevice();
  await device.sync.syncNow();
  const { materialId } = logSession(device);
  rejectEntities(device, INVALID_MATERIAL);
  const finishSync = await startPausedSync(device);
  rejectEntities(device, {});
  device.store.dispatch(saveMaterial, { id: materialId, name: "Renamed", type: "app" });

  await finishSync();

  expect(listServerChanges(device, "reviewTask")).toHaveLength(5);
  expect(device.store.getState()).toMatchObject({ rejectedRecords: [], notices: [] });
});

test("a task is uploaded if its rejected material is corrected during the task's request", async () => {
  const device = createTestDevice();
  const { id, materialId } = logSession(device, { studyDate: "2027-01-08" });
  rejectEntities(device, INVALID_MATERIAL);
  await device.sync.syncNow();
  device.store.dispatch(completeReview, { taskId: `${id}:1` });
  const finishSync = await startPausedSync(device);
  rejectEntities(device, {});
  device.store.dispatch(saveMaterial, { id: materialId, name: "Renamed", type: "app" });

  await finishSync();

  expect(listServerChanges(device, "reviewTask")).toHaveLength(5);
});

test("an earning over the daily cap is removed, and its session stays", async () => {
  const device = createTestDevice();
  logSession(device);
  rejectEntities(device, { coinEntry: "daily_cap" });

  await device.sync.syncNow();

  expect(selectCoinBalance(device.store.getState().tables)).toBe(0);
  expect(listSessions(device)).toHaveLength(1);
  expect(device.store.getState().notices).toEqual([]);
});

test("a refused purchase is refunded and reported", async () => {
  const device = createTestDevice();
  saveRecords(device, [{ entity: "coinEntry", record: buildCoinEntry({ amount: 50 }) }]);
  await device.sync.syncNow();
  device.store.dispatch(buyAvatar, { avatarId: "cat" });
  rejectEntities(device, { coinEntry: "insufficient_balance" });

  await device.sync.syncNow();

  expect(selectCoinBalance(device.store.getState().tables)).toBe(50);
  expect(device.store.getState().notices).toEqual([{ type: "purchaseRefused", avatarId: "cat" }]);
});
