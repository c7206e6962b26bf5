import assert from "node:assert/strict";
import { test } from "node:test";

import { buyAvatar, completeReview, saveSession } from "@fukuro/core/actions";
import { MS_PER_DAY } from "@fukuro/core/dates";
import { listRecords } from "@fukuro/core/records";
import { isAvatarOwned, selectCoinBalance } from "@fukuro/core/rewards";
import { buildSessionInput } from "@fukuro/core/tests";

import type { Device } from "./device";
import { Simulation } from "./simulation";

function logSessions(device: Device, sessionCount: number): void {
  const input = buildSessionInput({ material: { name: "Word Book", type: "textbook" } });
  for (let index = 0; index < sessionCount; index += 1) device.dispatch(saveSession, input);
}

function listBalances({ devices }: Simulation): number[] {
  return devices.map((device) => selectCoinBalance(device.tables));
}

/** Two synced devices with `sessionCount` sessions of today. They send one change at a time. */
async function createTwoDevices(sessionCount: number): Promise<[Simulation, Device, Device]> {
  const simulation = new Simulation(1);
  const first = await simulation.addDevice({ maxBatchSize: 1 });
  const second = await simulation.addDevice({ maxBatchSize: 1 });
  logSessions(first, sessionCount);
  await simulation.syncAllDevices();
  return [simulation, first, second];
}

/** Conflicts whose exact outcome matters to a learner. */
export function defineConflictTests(): void {
  test("a review that is finished twice on one phone and again on another pays once", async () => {
    const [simulation, first, second] = await createTwoDevices(1);
    const taskId = `${listRecords(first.tables.studySession)[0]?.id}:1`;
    simulation.now += MS_PER_DAY;
    for (const device of [first, first, second]) device.dispatch(completeReview, { taskId });

    await simulation.syncAllDevices();

    assert.deepEqual(listBalances(simulation), [15, 15]);
  });

  test("an avatar that an offline earning paid for stays", async () => {
    const [simulation, first, second] = await createTwoDevices(4);
    logSessions(first, 1);
    first.dispatch(buyAvatar, { avatarId: "cat" });

    await simulation.syncAllDevices();

    assert.equal(isAvatarOwned(second.tables, "cat"), true);
    assert.deepEqual(listBalances(simulation), [0, 0]);
  });

  test("coins that are spent on two phones buy one avatar", async () => {
    const [simulation, first, second] = await createTwoDevices(5);
    first.dispatch(buyAvatar, { avatarId: "chick" });
    second.dispatch(buyAvatar, { avatarId: "cat" });

    await simulation.syncAllDevices();

    assert.deepEqual([...second.notices], [{ type: "purchaseRefused", avatarId: "cat" }]);
    assert.deepEqual(listBalances(simulation), [20, 20]);
  });

  test("sessions from two phones are all kept and share the daily coin cap", async () => {
    const [simulation, first, second] = await createTwoDevices(0);
    logSessions(first, 3);
    logSessions(second, 3);

    await simulation.syncAllDevices();

    assert.equal(listRecords(first.tables.studySession).length, 6);
    assert.deepEqual(listBalances(simulation), [50, 50]);
  });
}
