/**
 * Runs real clients against the real server and PostgreSQL, under random faults.
 *
 *   npm run test:simulation -- [--seeds COUNT] [--first-seed SEED]
 */
import { after, before, describe, test } from "node:test";
import { parseArgs } from "node:util";

import { defineConflictTests } from "./conflict-tests";
import { runSeed } from "./random-run";
import { startServer } from "./server";

/** Each seed has its own account, so one seed's client works while another's waits. */
const CONCURRENT_SEED_COUNT = 2;

const { values: options } = parseArgs({
  options: {
    seeds: { type: "string", default: "20" },
    "first-seed": { type: "string", default: "1" },
  },
});

function parsePositiveInteger(name: keyof typeof options): number {
  const value = Number(options[name]);
  if (Number.isInteger(value) && value > 0) return value;
  throw new Error(`--${name} must be a positive integer: value=${options[name]}`);
}

const seedCount = parsePositiveInteger("seeds");
const firstSeed = parsePositiveInteger("first-seed");

describe("sync", () => {
  let stopServer: (() => void) | undefined;
  before(async () => {
    stopServer = await startServer();
  });
  after(() => stopServer?.());

  describe("conflicts", defineConflictTests);

  describe("random faults", { concurrency: CONCURRENT_SEED_COUNT }, () => {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
      test(`seed ${seed} loses and doubles nothing`, () => runSeed(seed));
    }
  });
});
