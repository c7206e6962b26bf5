import { buildStudyLog, TODAY } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

test("a new goal changes Home's ring", async () => {
  await renderApp({ tables: buildStudyLog({ [TODAY]: 15 }) });
  await pressButton("Daily goal: 50% of 30 min");
  await typeText("Minutes a day", "６０");

  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Daily goal: 25% of 1 h" })).toBeVisible();
});

test.each(["4", "601", "7.5", ""])("a goal of %p gets a message", async (minutes) => {
  await renderApp({ url: "/daily-goal" });
  await typeText("Minutes a day", minutes);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 5 to 600.");
});

test("the yearly total follows the chosen goal", async () => {
  await renderApp({ url: "/daily-goal" });

  await pressControl("radio", "1 h");

  expect(screen.getByText("365 h")).toBeVisible();
});
