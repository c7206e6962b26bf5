import { buildCoinEntry, buildTables } from "../tests";
import { selectCoinHistory, summarizeCoinDay } from "./coin-history";

describe("selectCoinHistory", () => {
  const tables = buildTables({
    coinEntry: [
      buildCoinEntry({ amount: 100, earnedOn: "2027-01-08" }),
      buildCoinEntry({ reason: "session", amount: 10 }),
      buildCoinEntry({ reason: "review", amount: 5 }),
      buildCoinEntry({ reason: "review", amount: 5 }),
      buildCoinEntry({ reason: "purchase", refId: "cat", amount: -50 }),
      buildCoinEntry({ reason: "purchase", refId: "chick", amount: -30 }),
    ],
  });

  const days = selectCoinHistory(tables).map((day) => ({ ...day, ...summarizeCoinDay(day) }));

  it("nets each day, newest first", () => {
    expect(days).toMatchObject([
      { date: "2027-01-09", netAmount: -60 },
      { date: "2027-01-08", netAmount: 100 },
    ]);
  });

  it("merges a day's rewards by reason, and keeps purchases apart", () => {
    expect(days[0]?.items).toMatchObject([
      { reason: "purchase", entryCount: 1, amount: -50, avatarId: "cat" },
      { reason: "purchase", entryCount: 1, amount: -30, avatarId: "chick" },
      { reason: "review", entryCount: 2, amount: 10, avatarId: null },
      { reason: "session", entryCount: 1, amount: 10, avatarId: null },
    ]);
  });
});
