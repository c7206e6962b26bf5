import { selectCoinBalance, selectEquippedAvatarId, selectEquippedTitleId } from "../rewards";
import {
  buildCoinEntry,
  buildOwnedItem,
  buildProfile,
  buildStudyLog,
  buildTables,
  runAction,
  TODAY,
} from "../tests";
import { buyAvatar, equipAvatar, equipTitle, unlockTitles } from "./rewards";

const cat = { avatarId: "cat" } as const;

function buildTablesWithBalance(amount: number) {
  return buildTables({ coinEntry: [buildCoinEntry({ amount })] });
}

describe("buying a 50-coin avatar", () => {
  it("with 40 coins is refused, with the number of coins missing", () => {
    expect(runAction(buildTablesWithBalance(40), buyAvatar, cat)).toMatchObject({
      changes: [],
      result: { status: "insufficientCoins", missingCoins: 10 },
    });
  });

  it.each([
    [60, 10],
    [50, 0],
  ])("with %i coins leaves %i", (balance, expected) => {
    const { tables, result } = runAction(buildTablesWithBalance(balance), buyAvatar, cat);

    expect(result.status).toBe("purchased");
    expect(selectCoinBalance(tables)).toBe(expected);
  });

  it("a second time changes nothing", () => {
    const { tables } = runAction(buildTablesWithBalance(100), buyAvatar, cat);

    expect(runAction(tables, buyAvatar, cat)).toMatchObject({
      changes: [],
      result: { status: "alreadyOwned" },
    });
  });
});

describe("equipAvatar", () => {
  it("equips a purchased avatar", () => {
    const purchase = runAction(buildTablesWithBalance(50), buyAvatar, cat);

    const { tables } = runAction(purchase.tables, equipAvatar, cat);

    expect(selectEquippedAvatarId(tables)).toBe("cat");
  });

  it("does nothing for an avatar that is not owned", () => {
    expect(runAction(buildTables(), equipAvatar, cat).changes).toEqual([]);
  });
});

describe("equipTitle", () => {
  const before = buildTables({
    profile: [buildProfile({ equippedTitleId: "first-step" })],
    ownedItem: [buildOwnedItem({ id: "first-step" }), buildOwnedItem({ id: "regular" })],
  });

  it.each(["regular", null] as const)("replaces the equipped title with %s", (titleId) => {
    const { tables } = runAction(before, equipTitle, { titleId });

    expect(selectEquippedTitleId(tables)).toBe(titleId);
  });

  it("does nothing for a title that is not owned", () => {
    expect(runAction(before, equipTitle, { titleId: "devoted" }).changes).toEqual([]);
  });
});

describe("unlockTitles", () => {
  it("unlocks nothing in a new account", () => {
    expect(runAction(buildTables(), unlockTitles, undefined).changes).toEqual([]);
  });

  it.each([
    [599, ["first-step"]],
    [600, ["first-step", "ten-hours-in"]],
  ])("after %i minutes unlocks %j", (minutes, expected) => {
    const { result } = runAction(buildStudyLog({ [TODAY]: minutes }), unlockTitles, undefined);

    expect(result.titleIds).toEqual(expected);
  });

  it("unlocks a title only once", () => {
    const { tables } = runAction(buildStudyLog({ [TODAY]: 30 }), unlockTitles, undefined);

    expect(runAction(tables, unlockTitles, undefined).result.titleIds).toEqual([]);
  });
});
