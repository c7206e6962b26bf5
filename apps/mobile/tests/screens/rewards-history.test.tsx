import { getTrailingRange, listDates } from "@fukuro/core/dates";
import { buildCoinEntry, buildTables, TODAY } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderHistory(coinEntry) {
  await renderApp({ url: "/rewards", tables: buildTables({ coinEntry }) });
  await pressButton(/^Balance/);
}

function listRowLabels() {
  return screen.getAllByRole("group").map((row) => row.props["aria-label"]);
}

test("an empty history says how to earn coins", async () => {
  await renderHistory([]);

  expect(screen.getByText("Earn 10 coins per session and 5 per review.")).toBeVisible();
});

test("lists each day's earnings by reason and its purchases, newest day first", async () => {
  await renderHistory([
    buildCoinEntry({ earnedOn: "2027-01-07" }),
    buildCoinEntry({ earnedOn: "2027-01-08" }),
    buildCoinEntry({ earnedOn: "2027-01-08" }),
    buildCoinEntry({ earnedOn: "2027-01-08", reason: "review", amount: 5 }),
    buildCoinEntry({ earnedOn: "2027-01-09", reason: "purchase", refId: "chick", amount: -30 }),
  ]);

  expect(listRowLabels()).toEqual([
    "Bought Chick: −30 coins",
    "1 review: +5 coins",
    "2 study sessions: +20 coins",
    "1 study session: +10 coins",
  ]);
});

test("lists the purchase of an avatar that this release does not know", async () => {
  await renderHistory([buildCoinEntry({ reason: "purchase", refId: "phoenix", amount: -6000 })]);

  expect(listRowLabels()).toEqual(["Bought an avatar: −6,000 coins"]);
});

test("mounts only the first rows of 1,000 days", async () => {
  const dates = listDates(getTrailingRange(TODAY, 1000));

  await renderHistory(dates.map((earnedOn) => buildCoinEntry({ earnedOn })));

  expect(listRowLabels().length).toBeLessThan(40);
});
