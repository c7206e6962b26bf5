import type { LocalDate } from "../dates";
import { compareStrings, groupBy, listRecords, memoize, sumBy } from "../records";
import type { CoinEntry, CoinReason, Table, Tables } from "../records";
import { isAvatarId, type AvatarId } from "./avatars";

/** One purchase, or all of a day's session rewards, or all of its review rewards. */
export interface CoinHistoryItem {
  readonly reason: CoinReason;
  readonly entryCount: number;
  /** Negative for a purchase. */
  readonly amount: number;
  /** The avatar of a purchase. */
  readonly avatarId: AvatarId | null;
}

export interface CoinHistoryDay {
  readonly date: LocalDate;
  readonly entries: readonly CoinEntry[];
}

interface CoinDaySummary {
  /** Earnings minus purchases. */
  readonly netAmount: number;
  /** Purchases, then reviews, then sessions. */
  readonly items: readonly CoinHistoryItem[];
}

/** Newest day first. */
export function selectCoinHistory(tables: Tables): readonly CoinHistoryDay[] {
  return buildHistory(tables.coinEntry);
}

const buildHistory = memoize((table: Table<CoinEntry>): CoinHistoryDay[] => {
  const entriesByDate = groupBy(listRecords(table), (entry) => entry.earnedOn);
  const days = Array.from(entriesByDate, ([date, entries]) => ({ date, entries }));
  return days.sort((left, right) => compareStrings(right.date, left.date));
});

/** Apart from the selector, so that only the days on screen are summarized. */
export function summarizeCoinDay(day: CoinHistoryDay): CoinDaySummary {
  const entriesByKey = groupBy(day.entries, ({ id, reason }) =>
    reason === "purchase" ? id : reason,
  );
  const items = [...entriesByKey]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, entries]) => buildItem(entries));
  return { items, netAmount: sumBy(items, (item) => item.amount) };
}

function buildItem(entries: readonly [CoinEntry, ...CoinEntry[]]): CoinHistoryItem {
  const { reason, refId } = entries[0];
  return {
    reason,
    entryCount: entries.length,
    amount: sumBy(entries, (entry) => entry.amount),
    avatarId: reason === "purchase" && isAvatarId(refId) ? refId : null,
  };
}
