import { buyAvatar, saveMaterial, updatePreferences } from "../actions";
import { addNotice } from "./notices";
import {
  createTestDevice,
  editSession,
  getPendingChangeCount,
  logSession,
} from "../client/tests/test-device";

const MATERIAL_INPUT = { name: "Podcast", type: "app" } as const;

describe("dispatch", () => {
  test("returns the action's result", () => {
    const { store } = createTestDevice();

    const result = store.dispatch(buyAvatar, { avatarId: "cat" });

    expect(result).toEqual({ status: "insufficientCoins", missingCoins: 50 });
  });

  test("gives the action today's date in the account's time zone", () => {
    const { store } = createTestDevice();
    store.dispatch(updatePreferences, { timeZone: "America/Los_Angeles" });

    const today = store.dispatch(
      (_tables, _input, context) => ({ changes: [], result: context.today }),
      undefined,
    );

    expect(today).toBe("2027-01-08");
  });

  test("stores the records and the queue for the next launch", () => {
    const device = createTestDevice();

    logSession(device);

    expect(createTestDevice(device).store.getState()).toEqual(device.store.getState());
  });

  test("queues a record once, however often it is saved", () => {
    const device = createTestDevice();
    const { id } = device.store.dispatch(saveMaterial, MATERIAL_INPUT);

    device.store.dispatch(saveMaterial, { ...MATERIAL_INPUT, id });

    expect(getPendingChangeCount(device)).toBe(1);
  });

  test("writes only the partitions that changed", () => {
    const device = createTestDevice();
    logSession(device);
    const session = logSession(device);
    const setValue = jest.spyOn(device.storage, "set");

    editSession(device, session, { minutes: 45 });

    const partitionKey = session.id.slice(0, 2);
    expect(setValue.mock.calls.map(([key]) => key)).toEqual([
      "journal",
      `tables/studySession/${partitionKey}`,
      `tables/reviewTask/${partitionKey}`,
      `queue/studySession/${partitionKey}`,
      `queue/reviewTask/${partitionKey}`,
    ]);
  });

  test("throws and leaves the state unchanged if the write fails", () => {
    const device = createTestDevice();
    const stateBefore = device.store.getState();
    device.storage.failAfterWrites(0);

    expect(() => logSession(device)).toThrow("Storage write failed");

    expect(device.store.getState()).toBe(stateBefore);
  });

  test.each([1, 2, 6, 12])("keeps a whole save when the app dies after write %i", (writeCount) => {
    const device = createTestDevice();
    device.storage.failAfterWrites(writeCount);

    logSession(device);

    expect(createTestDevice(device).store.getState()).toEqual(device.store.getState());
  });

  test("commits a device state patch with the changes", () => {
    const { store } = createTestDevice();

    store.dispatch(saveMaterial, MATERIAL_INPUT, { goalCelebratedOn: "2027-01-09" });

    expect(store.getState().deviceState.goalCelebratedOn).toBe("2027-01-09");
  });

  test("ignores the device state patch of a refused action", () => {
    const { store } = createTestDevice();

    store.dispatch(buyAvatar, { avatarId: "cat" }, { goalCelebratedOn: "2027-01-09" });

    expect(store.getState().deviceState.goalCelebratedOn).toBeNull();
  });

  test("lists an unlocked title for its celebration", () => {
    const device = createTestDevice();

    logSession(device);

    expect(device.store.getState().deviceState.uncelebratedTitleIds).toEqual(["first-step"]);
  });

  test("does not list a celebrated title again", () => {
    const device = createTestDevice();
    logSession(device);
    device.store.updateDeviceState({ uncelebratedTitleIds: [] });

    logSession(device);

    expect(device.store.getState().deviceState.uncelebratedTitleIds).toEqual([]);
  });
});

describe("updateDeviceState", () => {
  test("stores the patch for the next launch", () => {
    const device = createTestDevice();

    device.store.updateDeviceState({ appearance: "dark" });

    expect(createTestDevice(device).store.getState().deviceState.appearance).toBe("dark");
  });

  test("queues nothing", () => {
    const device = createTestDevice();

    device.store.updateDeviceState({ appearance: "dark" });

    expect(getPendingChangeCount(device)).toBe(0);
  });
});

test("dismissNotice removes only the given notice", () => {
  const { store } = createTestDevice();
  store.commit(addNotice(store.getState(), { type: "purchaseRefused", avatarId: "cat" }));
  store.commit(addNotice(store.getState(), { type: "purchaseRefused", avatarId: "fox" }));

  store.dismissNotice({ type: "purchaseRefused", avatarId: "cat" });

  expect(store.getState().notices).toEqual([{ type: "purchaseRefused", avatarId: "fox" }]);
});
