import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, pressControl, setAppState } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

test("shows the minutes that remain to the daily goal", async () => {
  await renderApp({ tables: buildLog([{ minutes: 12 }]) });

  expect(screen.getByText("18 min to your daily goal")).toBeVisible();
});

test("speaks each day of the week with its minutes", async () => {
  await renderApp({ tables: buildLog([{ studyDate: "2027-01-05", minutes: 80 }]) });

  expect(screen.getByLabelText("Tuesday, January 5: 1 h 20 min")).toBeVisible();
});

test("offers Restore while there is no session", async () => {
  await renderApp();

  expect(screen.getByRole("link", { name: /Restore your log/ })).toBeVisible();
});

test("follows the device's language at the first launch", async () => {
  const services = createFakeServices();
  services.deviceLocale.language = "ja";

  await renderApp({ services });

  expect(screen.getByText("1月9日（土）")).toBeVisible();
});

test("a recent material opens the form with its last duration and review setting", async () => {
  await renderApp({ tables: buildLog([{ minutes: 25, scheduleReviews: false }]) });

  await pressButton(/Word Book/);

  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("25");
  expect(screen.getByRole("switch", { name: "Schedule reviews" })).not.toBeChecked();
});

describe("when Home stays open past midnight", () => {
  beforeEach(async () => {
    await renderApp({ now: "2027-01-09T23:50:00+09:00", tables: buildLog([{ minutes: 30 }]) });
    await advanceTime(11 * 60_000);
  });

  test("today has 0 minutes", () => {
    expect(screen.getByText("0 min")).toBeVisible();
  });

  test("the first review is due", () => {
    expect(screen.getByRole("button", { name: "Done: Word Book" })).toBeVisible();
  });

  test("a new form defaults to the new date", async () => {
    await pressButton("Add study");
    await pressControl("radio", "Pick a date");

    expect(screen.getByRole("radio", { name: "Sunday, January 10" })).toBeChecked();
  });
});

test("shows the new date on return from the background", async () => {
  await renderApp();
  await setAppState("background");

  jest.setSystemTime(Date.parse("2027-01-12T08:00:00+09:00"));
  await setAppState("active");

  expect(screen.getByText("Tuesday, January 12")).toBeVisible();
});
