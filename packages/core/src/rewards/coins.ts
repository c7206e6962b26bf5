import type { LocalDate } from "../dates";
import { findRecord, memoize, sumBy } from "../records";
import type { CoinEntry, CoinReason, Partition, Table, Tables } from "../records";

export const SESSION_COINS = 10;
export const REVIEW_COINS = 5;
const MAX_REWARDED_SESSIONS_PER_DAY = 5;

/** The id is derived, so the same reward or purchase on two devices is one entry. */
export function getCoinEntryId(reason: CoinReason, refId: string): string {
  return `${reason}:${refId}`;
}

export function hasCoinEntry(
  tables: Pick<Tables, "coinEntry">,
  reason: CoinReason,
  refId: string,
): boolean {
  return findRecord(tables, "coinEntry", getCoinEntryId(reason, refId)) !== undefined;
}

/** Never negative, although two offline devices can spend the same coins until they sync. */
export function selectCoinBalance(tables: Pick<Tables, "coinEntry">): number {
  return Math.max(0, sumTableAmounts(tables.coinEntry));
}

/** Counts by the date of saving, so neither backdating nor deleting a session frees a reward. */
export function hasReachedCoinCap(tables: Tables, today: LocalDate): boolean {
  const rewardCount = sumBy(Object.values(tables.coinEntry), (partition) =>
    countSessionRewards(partition, today),
  );
  return rewardCount >= MAX_REWARDED_SESSIONS_PER_DAY;
}

const sumTableAmounts = memoize((table: Table<CoinEntry>): number =>
  sumBy(Object.values(table), sumPartitionAmounts),
);

const sumPartitionAmounts = memoize((partition: Partition<CoinEntry>): number =>
  sumBy(partition, (entry) => entry.amount),
);

const countSessionRewards = memoize(
  (partition: Partition<CoinEntry>, date: LocalDate): number =>
    partition.filter((entry) => entry.earnedOn === date && entry.reason === "session").length,
);
