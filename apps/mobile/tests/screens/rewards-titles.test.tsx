import { buildOwnedItem, buildProfile, buildScore, buildTables } from "@fukuro/core/tests";
import { fireEvent, screen } from "@testing-library/react-native";

import { receiveChanges } from "../support/accounts";
import { buildLog } from "../support/build-log";
import { pressButton, pressButtonImmediately, selectSegment } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

async function renderTitles(tables) {
  await renderApp({ url: "/rewards", tables });
  await selectSegment("Titles");
}

test("a new learner has 21 titles up next", async () => {
  await renderTitles();

  expect(screen.getAllByLabelText(/: 0 of /)).toHaveLength(21);
});

test("a locked title shows the progress toward it", async () => {
  await renderTitles(buildLog([{ minutes: 450 }]));

  expect(screen.getByLabelText("Fifty Hours. Study for 3,000 minutes: 450 of 3,000")).toBeVisible();
});

test("an equipped title shows on Home", async () => {
  await renderTitles(buildLog([{ minutes: 600 }]));

  await pressButton("Use Ten Hours In");
  fireEvent.press(screen.getByLabelText("Home"));

  expect(screen.getByRole("heading", { name: "Ten Hours In" })).toBeVisible();
});

test("an unequipped title is gone from Home", async () => {
  await renderTitles(buildLog([{ minutes: 600 }]));
  await pressButton("Use Ten Hours In");

  await pressButton("Stop using Ten Hours In");
  fireEvent.press(screen.getByLabelText("Home"));

  expect(screen.getByRole("heading", { name: /^Welcome/ })).toBeVisible();
});

test("a double tap on Use leaves the title equipped", async () => {
  await renderTitles(buildLog([{ minutes: 600 }]));
  await pressButton("Use Ten Hours In");

  await pressButtonImmediately("Stop using Ten Hours In");

  expect(screen.getByText("In use")).toBeVisible();
});

describe("five earned titles", () => {
  beforeEach(async () => {
    const ownedItem = ["first-step", "warming-up", "full-week", "regular", "devoted"].map(
      (id, index) => buildOwnedItem({ id, acquiredAt: `2026-0${index + 1}-01T00:00:00.000Z` }),
    );
    const profile = [buildProfile({ equippedTitleId: "first-step" })];
    await renderTitles(buildTables({ ownedItem, profile }));
  });

  test("collapse to the latest three and the equipped one", () => {
    expect(screen.getAllByText("Use")).toHaveLength(3);
    expect(screen.getByText("First Step")).toBeVisible();
    expect(screen.queryByText("Warming Up")).not.toBeOnTheScreen();
  });

  test("expand on request", async () => {
    await pressButton("Show all 5");

    expect(screen.getByText("Warming Up")).toBeVisible();
  });
});

describe("a title that synced records unlock", () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    await renderApp({ url: "/rewards", services });
    await receiveChanges(services.fakeApi, [{ entity: "scoreRecord", record: buildScore() }]);
  });

  test("is celebrated", () => {
    expect(screen.getByLabelText("Well done!")).toHaveTextContent(/New title!.*Test Taker/);
  });

  test("is not celebrated again by the next sync", async () => {
    await pressButton("Continue");

    await receiveChanges(services.fakeApi, [{ entity: "scoreRecord", record: buildScore() }]);

    expect(screen.queryByText("New title!")).not.toBeOnTheScreen();
  });

  test("is not celebrated again after a restart", async () => {
    await pressButton("Continue");

    screen.unmount();
    await renderApp({ url: "/rewards", services });

    expect(screen.queryByText("New title!")).not.toBeOnTheScreen();
  });
});

test("a title that another device has already unlocked is not celebrated", async () => {
  const services = await renderApp({ url: "/rewards" });
  await selectSegment("Titles");

  await receiveChanges(services.fakeApi, [
    { entity: "scoreRecord", record: buildScore() },
    { entity: "ownedItem", record: buildOwnedItem({ id: "test-taker" }) },
  ]);

  expect(screen.getByRole("button", { name: "Use Test Taker" })).toBeVisible();
  expect(screen.queryByText("New title!")).not.toBeOnTheScreen();
});
