import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import {
  compareStrings,
  ENTITY_NAMES,
  groupBy,
  listRecords,
  SINGLETON_ID,
  sumBy,
} from "@fukuro/core/records";
import type { CoinEntry, EntityRecord, RecordChange, Tables } from "@fukuro/core/records";

import type { Device } from "./device";
import type { Simulation } from "./simulation";

const MAX_REWARDED_SESSIONS_PER_DAY = 5;

type RecordIndex = Map<string, EntityRecord>;

/** Compares the server's copy with each device's, and with what the learner saved. */
export function checkInvariants({ devices, network }: Simulation, serverTables: Tables): void {
  const serverRecords = indexRecords(serverTables);
  const savedChanges = devices.flatMap((device) => device.savedChanges);

  const serverErrorStatuses = network.statuses.filter((status) => status >= 500);
  assert.deepEqual(serverErrorStatuses, [], `The server failed: statuses=${serverErrorStatuses}`);
  for (const device of devices) {
    checkCopiesAreEqual(indexRecords(device.tables), serverRecords);
    checkPurchasesAreKeptOrRefused(device, serverRecords);
  }
  checkNoRecordIsLost(savedChanges, serverRecords);
  checkNoRecordIsDoubled(savedChanges, serverRecords);
  checkCoins(listCoinEntries(savedChanges), listRecords(serverTables.coinEntry));
}

function checkCopiesAreEqual(deviceRecords: RecordIndex, serverRecords: RecordIndex): void {
  for (const key of new Set([...deviceRecords.keys(), ...serverRecords.keys()])) {
    assert.deepEqual(deviceRecords.get(key), serverRecords.get(key), `Copies differ: key=${key}`);
  }
}

/** Each record ends as its newest saved version, or as its newest `done` version if it has one. */
function checkNoRecordIsLost(savedChanges: RecordChange[], serverRecords: RecordIndex): void {
  const editableChanges = savedChanges.filter(({ entity }) => entity !== "coinEntry");
  for (const [key, versions] of groupBy(editableChanges, getChangeKey)) {
    const candidates = versions.some(isFinishedReview)
      ? versions.filter(isFinishedReview)
      : versions;
    const records = candidates.map((change) => getExpectedRecord(change, versions[0]!));
    const newestTimestamp = records
      .map(({ updatedAt }) => updatedAt)
      .sort(compareStrings)
      .at(-1);
    const stored = serverRecords.get(key);
    assert.equal(stored?.updatedAt, newestTimestamp, `The newest version is lost: key=${key}`);
    assert.ok(
      records.some((record) => isDeepStrictEqual(record, stored)),
      `The stored record is not a saved version: key=${key}`,
    );
  }
}

/** A settings edit changes only its own field, also when a reinstalled device saved it on defaults. */
function getExpectedRecord({ entity, record }: RecordChange, first: RecordChange): EntityRecord {
  const { updatedAt } = record;
  if (entity === "profile" && first.entity === entity) {
    return { ...first.record, updatedAt, dailyGoalMinutes: record.dailyGoalMinutes };
  }
  if (entity === "preferences" && first.entity === entity) {
    return { ...first.record, updatedAt, reminderTime: record.reminderTime };
  }
  return record;
}

/** A failed save that is stored anyway would be doubled when the learner repeats it. */
function checkNoRecordIsDoubled(savedChanges: RecordChange[], serverRecords: RecordIndex): void {
  const savedKeys = new Set(savedChanges.map(getChangeKey));
  for (const [key, { id }] of serverRecords) {
    const isAutomatic = id === SINGLETON_ID || key.startsWith("ownedItem/");
    assert.ok(isAutomatic || savedKeys.has(key), `The record was never saved: key=${key}`);
  }
}

function checkPurchasesAreKeptOrRefused(device: Device, serverRecords: RecordIndex): void {
  const refusedIds = [...device.notices].flatMap((notice) =>
    notice.type === "purchaseRefused" ? notice.avatarId : [],
  );
  for (const { id, reason, refId } of listCoinEntries(device.savedChanges)) {
    if (reason !== "purchase" || refusedIds.includes(refId)) continue;
    assert.ok(serverRecords.has(`coinEntry/${id}`), `A purchase is lost: avatarId=${refId}`);
  }
}

function checkCoins(savedEntries: CoinEntry[], storedEntries: CoinEntry[]): void {
  assert.deepEqual(
    listRewardedTaskIds(storedEntries),
    [...new Set(listRewardedTaskIds(savedEntries))],
    "Each finished review must pay exactly once",
  );

  const storedRewardsByDate = groupSessionRewards(storedEntries);
  for (const [date, rewards] of groupSessionRewards(savedEntries)) {
    assert.equal(
      storedRewardsByDate.get(date)?.length,
      Math.min(rewards.length, MAX_REWARDED_SESSIONS_PER_DAY),
      `Wrong number of rewarded sessions: earnedOn=${date}`,
    );
  }

  const balance = sumBy(storedEntries, ({ amount }) => amount);
  assert.ok(balance >= 0, `The server's balance is negative: balance=${balance}`);
}

function indexRecords(tables: Tables): RecordIndex {
  const entries = ENTITY_NAMES.flatMap((entity) =>
    listRecords<EntityRecord>(tables[entity]).map(
      (record) => [`${entity}/${record.id}`, record] as const,
    ),
  );
  return new Map(entries);
}

function getChangeKey({ entity, record }: RecordChange): string {
  return `${entity}/${record.id}`;
}

function isFinishedReview(change: RecordChange): boolean {
  return change.entity === "reviewTask" && change.record.status === "done";
}

function listCoinEntries(changes: RecordChange[]): CoinEntry[] {
  return changes.flatMap((change) => (change.entity === "coinEntry" ? change.record : []));
}

function listRewardedTaskIds(entries: CoinEntry[]): string[] {
  return entries.flatMap(({ reason, refId }) => (reason === "review" ? refId : [])).sort();
}

function groupSessionRewards(entries: CoinEntry[]): Map<string, CoinEntry[]> {
  const rewards = entries.filter(({ reason }) => reason === "session");
  return groupBy(rewards, ({ earnedOn }) => earnedOn);
}
