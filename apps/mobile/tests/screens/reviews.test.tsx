import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

const YESTERDAY = "2027-01-08";

function countReviewRows() {
  return screen.queryAllByRole("button", { name: "Done: Word Book" }).length;
}

test("names the next review date when none is due", async () => {
  await renderApp({ tables: buildLog([{}]) });

  expect(screen.getByText("Next review: Tomorrow")).toBeVisible();
});

describe("after Done", () => {
  beforeEach(async () => {
    await renderApp({ tables: buildLog([{ studyDate: YESTERDAY, note: "Unit 4" }]) });
    await pressButton("Done: Word Book");
    await pressButton("Continue");
  });

  test("the balance grows by 5 coins", () => {
    expect(screen.getByRole("button", { name: "Balance: 15 coins" })).toBeVisible();
  });

  test("the row stays without its button for 599 ms", async () => {
    await advanceTime(599);

    expect(screen.getByText("Unit 4")).toBeVisible();
    expect(countReviewRows()).toBe(0);
  });

  test("the row is gone at 600 ms", async () => {
    await advanceTime(600);

    expect(screen.queryByText("Unit 4")).toBeNull();
  });
});

test("Skip in a review's sheet removes the review and pays nothing", async () => {
  await renderApp({ tables: buildLog([{ studyDate: YESTERDAY, note: "Unit 4" }]) });
  await pressButton(/Unit 4/);

  await pressButton("Skip");

  expect(countReviewRows()).toBe(0);
  expect(screen.getByRole("button", { name: "Balance: 10 coins" })).toBeVisible();
});

describe("after three sessions a day and a 10-day break", () => {
  // Three reviews are due today, and 12 are overdue.
  const studyDates = ["2026-12-26", "2026-12-27", "2026-12-28", "2026-12-29", "2026-12-30"];

  beforeEach(async () => {
    await renderApp({
      tables: buildLog(
        studyDates.flatMap((studyDate) => [{ studyDate }, { studyDate }, { studyDate }]),
      ),
    });
  });

  test("today's reviews come before the overdue ones", () => {
    const headings = screen.getAllByText(/^(Reviews due|Catch up)$/);

    expect(headings.map((heading) => heading.props.children)).toEqual(["Reviews due", "Catch up"]);
  });

  test("the overdue reviews are collapsed to three rows", () => {
    expect(countReviewRows()).toBe(6);
  });

  test("Show more reveals the other overdue reviews", async () => {
    await pressButton("Show more (9)");

    expect(countReviewRows()).toBe(15);
  });

  test("Skip all leaves only today's reviews", async () => {
    await pressButton("Skip all");

    expect(countReviewRows()).toBe(3);
  });

  test("Undo brings the skipped reviews back", async () => {
    await pressButton("Skip all");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Show more (9)" })).toBeVisible();
  });
});
