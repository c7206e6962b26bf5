import { buildCoinEntry, buildProfile, buildTables } from "../tests";
import { selectAvatars, selectEquippedAvatarId } from "./avatars";

describe("selectAvatars", () => {
  it("lists 18 avatars, cheapest first", () => {
    expect(selectAvatars(buildTables()).map(({ price }) => price)).toEqual([
      0, 30, 50, 100, 150, 200, 300, 400, 500, 600, 800, 1000, 1200, 1500, 2000, 3000, 4000, 5000,
    ]);
  });

  it("tells which avatars are owned, equipped and affordable", () => {
    const tables = buildTables({
      profile: [buildProfile({ equippedAvatarId: "chick" })],
      coinEntry: [
        buildCoinEntry({ amount: 90 }),
        buildCoinEntry({ reason: "purchase", refId: "chick", amount: -30 }),
      ],
    });

    expect(selectAvatars(tables).slice(0, 4)).toMatchObject([
      { id: "owl", isOwned: true, isEquipped: false, missingCoins: 0 },
      { id: "chick", isOwned: true, isEquipped: true, missingCoins: 0 },
      { id: "cat", isOwned: false, isEquipped: false, missingCoins: 0 },
      { id: "shiba", isOwned: false, isEquipped: false, missingCoins: 40 },
    ]);
  });
});

describe("selectEquippedAvatarId", () => {
  it.each([
    ["no avatar", null],
    ["an avatar that is not owned", "dragon"],
    ["an avatar outside the catalog", "unicorn"],
  ])("is the owl when the profile names %s", (_situation, equippedAvatarId) => {
    const tables = buildTables({
      profile: [buildProfile({ equippedAvatarId })],
      coinEntry: [buildCoinEntry({ reason: "purchase", refId: "unicorn", amount: -10 })],
    });

    expect(selectEquippedAvatarId(tables)).toBe("owl");
  });
});
