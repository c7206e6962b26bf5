import {
  AVATAR_PRICES,
  isAvatarOwned,
  isTitleOwned,
  listUnlockableTitleIds,
  selectMissingCoins,
} from "../rewards";
import type { AvatarId, TitleId } from "../rewards";
import { createUpsert } from "./changes";
import { createCoinEntry } from "./coin-entries";
import { updateProfile } from "./settings";
import type { Action } from "./types";

export type BuyAvatarResult =
  | { readonly status: "purchased" | "alreadyOwned" }
  | { readonly status: "insufficientCoins"; readonly missingCoins: number };

/** Buying does not equip. */
export const buyAvatar: Action<{ avatarId: AvatarId }, BuyAvatarResult> = (
  tables,
  { avatarId },
  context,
) => {
  if (isAvatarOwned(tables, avatarId)) return { changes: [], result: { status: "alreadyOwned" } };

  const missingCoins = selectMissingCoins(tables, avatarId);
  if (missingCoins > 0) {
    return { changes: [], result: { status: "insufficientCoins", missingCoins } };
  }
  const amount = -AVATAR_PRICES[avatarId];
  const change = createCoinEntry(tables, { reason: "purchase", refId: avatarId, amount }, context);
  return { changes: [change], result: { status: "purchased" } };
};

/** Does nothing for an avatar that is not owned. */
export const equipAvatar: Action<{ avatarId: AvatarId }> = (tables, { avatarId }, context) =>
  isAvatarOwned(tables, avatarId)
    ? updateProfile(tables, { equippedAvatarId: avatarId }, context)
    : { changes: [], result: undefined };

/** Does nothing for a title that is not owned. Null shows no title. */
export const equipTitle: Action<{ titleId: TitleId | null }> = (tables, { titleId }, context) =>
  titleId === null || isTitleOwned(tables, titleId)
    ? updateProfile(tables, { equippedTitleId: titleId }, context)
    : { changes: [], result: undefined };

/** Stores each title whose rule now holds. The store runs it after every commit, local or synced. */
export const unlockTitles: Action<void, { titleIds: readonly TitleId[] }> = (
  tables,
  _input,
  { now },
) => {
  const titleIds = listUnlockableTitleIds(tables);
  const acquiredAt = new Date(now).toISOString();
  const changes = titleIds.map((id) => createUpsert(tables, "ownedItem", { id, acquiredAt }, now));
  return { changes, result: { titleIds } };
};
