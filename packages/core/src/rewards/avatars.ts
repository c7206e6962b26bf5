import { memoize, type CoinEntry, type Table, type Tables } from "../records";
import { selectProfile } from "../settings";
import { hasCoinEntry, selectCoinBalance } from "./coins";

export const AVATAR_PRICES = {
  owl: 0,
  chick: 30,
  cat: 50,
  shiba: 100,
  rabbit: 150,
  frog: 200,
  penguin: 300,
  bear: 400,
  panda: 500,
  koala: 600,
  fox: 800,
  otter: 1000,
  capybara: 1200,
  tanuki: 1500,
  "red-panda": 2000,
  tiger: 3000,
  lion: 4000,
  dragon: 5000,
} as const;

export type AvatarId = keyof typeof AVATAR_PRICES;

/** Cheapest first. */
export const AVATAR_IDS: readonly AvatarId[] = Object.keys(AVATAR_PRICES).filter(isAvatarId);

const DEFAULT_AVATAR_ID: AvatarId = "owl";

export interface AvatarItem {
  readonly id: AvatarId;
  readonly price: number;
  readonly isOwned: boolean;
  readonly isEquipped: boolean;
  /** 0 for an avatar that is owned or affordable. */
  readonly missingCoins: number;
}

/** False for an id that was synced from a release with a larger catalog. */
export function isAvatarId(id: string | null): id is AvatarId {
  return id !== null && Object.hasOwn(AVATAR_PRICES, id);
}

export function isAvatarOwned(tables: Pick<Tables, "coinEntry">, id: AvatarId): boolean {
  return id === DEFAULT_AVATAR_ID || hasCoinEntry(tables, "purchase", id);
}

/** Falls back to the default for an avatar that is not owned, as after a rejected purchase. */
export function selectEquippedAvatarId(tables: Tables): AvatarId {
  const id = selectProfile(tables).equippedAvatarId;
  return isAvatarId(id) && isAvatarOwned(tables, id) ? id : DEFAULT_AVATAR_ID;
}

export function selectMissingCoins(tables: Pick<Tables, "coinEntry">, id: AvatarId): number {
  return isAvatarOwned(tables, id) ? 0 : Math.max(0, AVATAR_PRICES[id] - selectCoinBalance(tables));
}

/** The whole catalog, cheapest first. */
export function selectAvatars(tables: Tables): readonly AvatarItem[] {
  return listAvatars(tables.coinEntry, selectEquippedAvatarId(tables));
}

const listAvatars = memoize((coinEntry: Table<CoinEntry>, equippedId: AvatarId): AvatarItem[] =>
  AVATAR_IDS.map((id) => ({
    id,
    price: AVATAR_PRICES[id],
    isOwned: isAvatarOwned({ coinEntry }, id),
    isEquipped: id === equippedId,
    missingCoins: selectMissingCoins({ coinEntry }, id),
  })),
);
