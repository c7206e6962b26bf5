import { MS_PER_DAY, MS_PER_HOUR } from "@fukuro/core/dates";
import { listAllChanges } from "@fukuro/core/store";

import { LOCALE, type Device } from "./device";
import { correctInvalidMaterials, createSessionEdit, makeRandomEdit } from "./edits";
import { checkInvariants } from "./invariants";
import { Simulation, START_DATE } from "./simulation";
import { createSeedData } from "../../dev/seed";

const STEP_COUNT = 60;
/** Enough sessions for a download of more than one page. */
const LONG_HISTORY_SESSION_COUNT = 250;
const LONG_HISTORY_SEED_INTERVAL = 20;

type Step = (simulation: Simulation, device: Device) => void | Promise<void>;

const editRecords: Step = ({ random }, device) => device.dispatch(makeRandomEdit, random);

const editLatestSession: Step = ({ random }, device) => {
  const change = device.savedChanges.findLast((saved) => saved.entity === "studySession");
  if (change) device.dispatch(createSessionEdit(change.record), random);
};

const editAndSyncOtherDevice: Step = async (simulation, device) => {
  const otherDevice = simulation.random.drawItem(
    simulation.devices.filter((other) => other !== device),
  );
  await editRecords(simulation, otherDevice);
  await otherDevice.syncNow();
};

const INTERLEAVED_STEPS = [editRecords, editLatestSession, editAndSyncOtherDevice];

/** Syncs, and may take another step while each response is in flight. */
const syncWithInterleaving: Step = async (simulation, device) => {
  const { random } = simulation;
  simulation.beforeResponse = async (receiver) => {
    if (receiver !== device || !random.drawBoolean(0.3)) return;
    await random.drawItem(INTERLEAVED_STEPS)(simulation, device);
  };
  await device.syncNow();
  simulation.beforeResponse = async () => {};
};

/** Storage fails between two writes, and recovers with or without a restart of the app. */
const interruptWrites: Step = async (simulation, device) => {
  const { random } = simulation;
  device.storage.failAfterWrites(random.drawInteger(12));
  await random.drawItem([editRecords, syncWithInterleaving])(simulation, device);
  if (random.drawBoolean(0.8)) {
    // The journal's replay at launch is interrupted too.
    device.storage.failAfterWrites(random.drawInteger(24));
    device.restartApp();
  }
  device.storage.failAfterWrites(Infinity);
};

const advanceTime: Step = (simulation) => {
  simulation.now += simulation.random.drawItem([1, MS_PER_HOUR, MS_PER_DAY]);
};

const deliverDelayedRequests: Step = ({ network }) => network.deliverDelayedRequests();

/** Simulates a database restore, which invalidates every cursor. */
const invalidateCursor: Step = (_simulation, device) => {
  device.client.store.updateAccount({ cursor: "previous:1" });
};

const reinstallApp: Step = (_simulation, device) => {
  if (device.isBackedUp) device.reinstallApp();
};

/** The device registers again, works on that account for a while, then restores its address. */
const loseToken: Step = async (simulation, device) => {
  // Right after a reinstall the device has no address, so a restore would replace its records.
  if (device.client.account.wouldReplaceData(simulation.email)) return;
  await device.tokenStore.remove();
  await syncWithInterleaving(simulation, device);
  await editRecords(simulation, device);
  await device.restoreAccount(await device.requestCode(simulation.email));
};

const STEP_WEIGHTS = new Map([
  [editRecords, 30],
  [syncWithInterleaving, 8],
  [interruptWrites, 5],
  [advanceTime, 3],
  [deliverDelayedRequests, 2],
  [reinstallApp, 1],
]);
const STEPS = [...STEP_WEIGHTS].flatMap(([step, weight]) => new Array<Step>(weight).fill(step));

/** Each uploads every record again, and an address gets few codes, so a run takes one of them. */
const RECOVERY_STEPS = [invalidateCursor, loseToken];

/** Runs random edits and faults on two or three devices, then checks every copy. */
export async function runSeed(seed: number): Promise<void> {
  const simulation = new Simulation(seed);
  const { random, devices } = simulation;
  await addDevices(simulation, seed);

  const steps = Array.from({ length: STEP_COUNT }, () => random.drawItem(STEPS));
  steps[random.drawInteger(STEP_COUNT)] = random.drawItem(RECOVERY_STEPS);
  for (const step of steps) await step(simulation, random.drawItem(devices));

  for (const device of devices) device.dispatch(correctInvalidMaterials, undefined);
  await simulation.syncAllDevices();
  for (const device of devices) device.restartApp();
  checkInvariants(simulation, await simulation.downloadServerTables());
}

async function addDevices(simulation: Simulation, seed: number): Promise<void> {
  const { random } = simulation;
  const hasLongHistory = seed % LONG_HISTORY_SEED_INTERVAL === 0;

  function addDevice(): Promise<Device> {
    return simulation.addDevice({
      clockOffsetMs: random.drawItem([-MS_PER_DAY, 0, MS_PER_DAY]),
      maxBatchSize: hasLongHistory ? 500 : random.drawItem([2, 5, 20, 500]),
    });
  }

  const firstDevice = await addDevice();
  if (hasLongHistory) {
    const options = { seed, sessionCount: LONG_HISTORY_SESSION_COUNT, today: START_DATE };
    const changes = listAllChanges(createSeedData({ ...options, ...LOCALE }));
    firstDevice.dispatch(() => ({ changes, result: undefined }), undefined);
    await firstDevice.syncNow();
  }
  simulation.network.faultRate = random.drawItem([0.05, 0.2, 0.4]);
  await addDevice();
  if (random.drawBoolean(0.5)) await addDevice();
}
