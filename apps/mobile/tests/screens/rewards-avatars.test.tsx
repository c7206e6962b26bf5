import { buildCoinEntry, buildTables } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { pressButton, pressButtonImmediately } from "../support/interactions";
import { renderApp } from "../support/render-app";

function renderRewards(balance) {
  const tables = buildTables({
    coinEntry: [buildCoinEntry({ amount: balance })],
  });
  return renderApp({ url: "/rewards", tables });
}

test("a new learner uses the owl and sees the price of 17 other avatars", async () => {
  await renderApp({ url: "/rewards" });

  expect(screen.getByRole("button", { name: "Owl: In use" })).toBeVisible();
  expect(screen.getAllByLabelText(/^(?!Balance).+: [\d,]+ coins$/)).toHaveLength(17);
});

test("a purchase above the balance is refused with the missing coins", async () => {
  await renderRewards(285);

  await pressButton("Tanuki: 1,500 coins");

  expect(screen.getByText("You need 1,215 more coins")).toBeVisible();
  expect(screen.getByRole("button", { name: "Buy for 1,500 coins" })).toBeDisabled();
});

describe("a purchase", () => {
  beforeEach(async () => {
    await renderRewards(60);
    await pressButton("Cat: 50 coins");
    await pressButton("Buy for 50 coins");
  });

  test("deducts the price", () => {
    expect(
      screen.getByLabelText("Balance: 10 coins", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("is celebrated", () => {
    expect(screen.getByText("Cat is yours!")).toBeVisible();
  });

  test("does not equip the avatar", () => {
    expect(screen.getByLabelText("Cat: Owned", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("does not equip the avatar on a double tap", async () => {
    await pressButtonImmediately("Use Cat");

    expect(screen.getByLabelText("Cat: Owned", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("offers to equip the avatar", async () => {
    await pressButton("Use Cat");

    expect(screen.getByRole("button", { name: "Cat: In use" })).toBeVisible();
  });
});

test("an owned avatar can be equipped without any coins", async () => {
  const coinEntry = [
    buildCoinEntry({ amount: 30 }),
    buildCoinEntry({ reason: "purchase", refId: "chick", amount: -30 }),
  ];
  await renderApp({ url: "/rewards", tables: buildTables({ coinEntry }) });
  await pressButton("Chick: Owned");

  await pressButton("Use Chick");

  expect(screen.getByRole("button", { name: "Chick: In use" })).toBeVisible();
});
