import { compareStrings, findRecord, memoize, type Tables } from "../records";
import { selectProfile } from "../settings";
import { TITLES, type Title, type TitleId } from "./title-catalog";
import { selectTitleMetric } from "./title-metrics";

export interface EarnedTitle extends Title {
  readonly acquiredAt: string;
  readonly isEquipped: boolean;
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
  /** The closest to its threshold first. */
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

/** The titles whose rule holds but that are not owned yet. An owned title's metric is not computed. */
export function listUnlockableTitleIds(tables: Tables): TitleId[] {
  return TITLES.filter(
    ({ id, metric, threshold }) =>
      !isTitleOwned(tables, id) && selectTitleMetric(tables, metric) >= threshold,
  ).map(({ id }) => id);
}

/** The metrics read nearly every table, and each has its own cache. */
export const selectTitleProgress = memoize((tables: Tables): TitleProgress => {
  const equippedId = selectEquippedTitleId(tables);
  const earned: EarnedTitle[] = [];
  const locked: LockedTitle[] = [];
  for (const title of TITLES) {
    const acquiredAt = findRecord(tables, "ownedItem", title.id)?.acquiredAt;
    if (acquiredAt) {
      earned.push({ ...title, acquiredAt, isEquipped: title.id === equippedId });
    } else {
      const value = selectTitleMetric(tables, title.metric);
      locked.push({ ...title, value, ratio: Math.min(1, value / title.threshold) });
    }
  }
  return {
    earned: earned.sort((left, right) => compareStrings(right.acquiredAt, left.acquiredAt)),
    locked: locked.sort((left, right) => right.ratio - left.ratio),
  };
});
