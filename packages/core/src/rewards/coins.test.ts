import { buildCoinEntry, buildTables } from "../tests";
import { hasReachedCoinCap, selectCoinBalance } from "./coins";

describe("selectCoinBalance", () => {
  const purchase = buildCoinEntry({ reason: "purchase", refId: "chick", amount: -30 });

  it("sums earnings and purchases", () => {
    const tables = buildTables({ coinEntry: [buildCoinEntry({ amount: 40 }), purchase] });

    expect(selectCoinBalance(tables)).toBe(10);
  });

  it("is 0 when purchases exceed earnings", () => {
    const tables = buildTables({ coinEntry: [buildCoinEntry({ amount: 10 }), purchase] });

    expect(selectCoinBalance(tables)).toBe(0);
  });
});

describe("hasReachedCoinCap", () => {
  it.each([
    [4, "session", "2027-01-09", false],
    [5, "session", "2027-01-09", true],
    [5, "session", "2027-01-08", false],
    [5, "review", "2027-01-09", false],
  ] as const)(
    "after %i %s rewards on %s is %s on January 9",
    (length, reason, earnedOn, expected) => {
      const coinEntry = Array.from({ length }, () => buildCoinEntry({ reason, earnedOn }));

      expect(hasReachedCoinCap(buildTables({ coinEntry }), "2027-01-09")).toBe(expected);
    },
  );
});
