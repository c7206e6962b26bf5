import { quarantineStoredData } from "./quarantine";
import { createSyncedDevice, createTestDevice, listSessions } from "../client/tests/test-device";

/** Makes the value of `key` unreadable, quarantines the storage and relaunches the device. */
async function relaunchAfterQuarantine(key = "account") {
  const previous = await createSyncedDevice();
  previous.storage.set(key, "{");
  const entries = previous.storage.getEntries();
  quarantineStoredData(previous.storage);
  return { device: createTestDevice(previous), session: previous.session, entries };
}

describe.each(["tables/material/all", "journal"])(
  "after the quarantine of an unreadable %s",
  (key) => {
    test("every stored value is kept", async () => {
      const { device, entries } = await relaunchAfterQuarantine(key);

      expect(JSON.parse(device.storage.getString("quarantine"))).toEqual(entries);
    });

    test("a sync downloads the account's records", async () => {
      const { device, session } = await relaunchAfterQuarantine(key);

      await device.sync.syncNow();

      expect(listSessions(device)).toEqual([session]);
    });
  },
);

test("a second quarantine keeps the first one", async () => {
  const { device } = await relaunchAfterQuarantine();
  const firstQuarantine = device.storage.getString("quarantine");

  quarantineStoredData(device.storage);

  const { storage } = createTestDevice(device);
  expect(JSON.parse(storage.getString("quarantine")).quarantine).toBe(firstQuarantine);
});

test("deleting the account removes the quarantined data", async () => {
  const { device } = await relaunchAfterQuarantine();

  await device.account.deleteAccount();

  expect(device.storage.getString("quarantine")).toBeUndefined();
});
