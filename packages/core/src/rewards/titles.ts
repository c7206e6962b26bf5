import { compareStrings, findRecord, memoize } from "../records";
import type { OwnedItem, Table, Tables } from "../records";
import { selectProfile } from "../settings";
import { TITLES, type Title, type TitleId } from "./title-catalog";
import { selectTitleMetric } from "./title-metrics";

export interface EarnedTitle extends Title {
  readonly acquiredAt: string;
}

export interface LockedTitle extends Title {
  /** The current value of its metric. */
  readonly value: number;
  /** From 0 to 1. */
  readonly ratio: number;
}

export interface TitleProgress {
  /** The last earned first. */
  readonly earned: readonly EarnedTitle[];
  /** The closest to its threshold first, and of equally close ones the lowest threshold. */
  readonly locked: readonly LockedTitle[];
}

export function isTitleOwned(tables: Tables, id: TitleId): boolean {
  return findRecord(tables, "ownedItem", id) !== undefined;
}

export function selectEquippedTitleId(tables: Tables): TitleId | null {
  const { equippedTitleId } = selectProfile(tables);
  const title = TITLES.find(({ id }) => id === equippedTitleId);
  return title && isTitleOwned(tables, title.id) ? title.id : null;
}

/** The unowned titles whose rule holds. The metrics of owned titles are not computed. */
export function listUnlockableTitleIds(tables: Tables): TitleId[] {
  return TITLES.filter(
    ({ id, metric, threshold }) =>
      !isTitleOwned(tables, id) && selectTitleMetric(tables, metric) >= threshold,
  ).map(({ id }) => id);
}

export function selectTitleProgress(tables: Tables): TitleProgress {
  const values = TITLES.map(({ metric }) => selectTitleMetric(tables, metric));
  return buildTitleProgress(tables.ownedItem, ...values);
}

/** `values` holds each title's metric, as separate arguments so that they are compared by value. */
const buildTitleProgress = memoize(
  (ownedItem: Table<OwnedItem>, ...values: number[]): TitleProgress => {
    const earned: EarnedTitle[] = [];
    const locked: LockedTitle[] = [];
    TITLES.forEach((title, index) => {
      const acquiredAt = findRecord({ ownedItem }, "ownedItem", title.id)?.acquiredAt;
      const value = values[index] ?? 0;
      if (acquiredAt) earned.push({ ...title, acquiredAt });
      else locked.push({ ...title, value, ratio: Math.min(1, value / title.threshold) });
    });
    return {
      earned: earned.sort((left, right) => compareStrings(right.acquiredAt, left.acquiredAt)),
      locked: locked.sort(
        (left, right) => right.ratio - left.ratio || left.threshold - right.threshold,
      ),
    };
  },
);
