import { TODAY } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function saveSecondSession(query, deviceState) {
  await renderApp({ url: `/session?${query}`, tables: buildLog([{ minutes: 5 }]), deviceState });
  await pressButton("Save");
}

async function saveFirstSession() {
  const app = await renderApp({ url: "/session?minutes=5", tables: buildLog([]) });
  await pressButton("Save");
  return app;
}

describe("the toast", () => {
  test("shows the coins and the next review", async () => {
    await saveSecondSession("minutes=5");

    expect(screen.getByText("+10 coins · Next review: Tomorrow")).toBeOnTheScreen();
  });

  test("skips the review dates that are past", async () => {
    await saveSecondSession("studyDate=2027-01-04");

    expect(screen.getByText("+10 coins · Next review: Mon, Jan 11")).toBeOnTheScreen();
  });

  test("opens Edit on a tap", async () => {
    await saveSecondSession("minutes=5");

    await pressButton(/Saved Word Book/);

    expect(screen.getByText("Edit study")).toBeVisible();
  });

  test("offers another session on the same past date", async () => {
    await saveSecondSession("studyDate=2027-01-04");

    await pressButton("Add another");

    expect(screen.getByRole("radio", { name: "Mon, Jan 4" })).toBeChecked();
  });
});

describe("the celebration", () => {
  test("follows the first session", async () => {
    await saveFirstSession();

    expect(screen.getByText("5 min of Word Book")).toBeVisible();
  });

  test("equips the new title on Home", async () => {
    await saveFirstSession();

    await pressButton("Use First Step");
    await pressButton("Continue");

    expect(screen.getByRole("heading", { name: "First Step" })).toBeVisible();
  });

  test("is not repeated for a title", async () => {
    const services = await saveFirstSession();
    await pressButton("Continue");
    screen.unmount();

    await renderApp({ services });

    expect(screen.queryByLabelText("Well done!")).toBeNull();
  });

  test("follows the save that reaches the daily goal", async () => {
    await saveSecondSession("minutes=25");

    expect(screen.getByText("25 min of Word Book\nDaily goal reached!")).toBeVisible();
  });

  test("is replaced by the toast when the goal was already celebrated today", async () => {
    await saveSecondSession("minutes=25", { goalCelebratedOn: TODAY });

    expect(screen.getByText("Saved Word Book")).toBeOnTheScreen();
  });
});
