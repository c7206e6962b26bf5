import {
  buildMaterial,
  buildPreferences,
  buildSession,
  buildStudyLog,
  buildTables,
} from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, typeText } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const url = "/progress";

test("summarizes the sessions of the shown month", async () => {
  const tables = buildStudyLog({ "2026-12-30": 45, "2026-12-31": 35, "2027-01-01": 5 });
  await renderApp({ url, tables });

  await pressButton("Previous month");

  expect(screen.getByText("2 days · 1 h 20 min")).toBeVisible();
});

test("offers no future day or month", async () => {
  await renderApp({ url });

  expect(screen.queryByLabelText(/January 10/)).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("disables future months in the month picker", async () => {
  await renderApp({ url });

  await pressButton(/^January 2027/);

  expect(screen.getByRole("radio", { name: "February 2027" })).toBeDisabled();
});

test("moves to the new month at midnight", async () => {
  await renderApp({ url, now: "2027-01-31T23:59:00+09:00" });

  await advanceTime(2 * 60_000);

  expect(screen.getByText("February 2027")).toBeVisible();
});

describe("a day's sheet", () => {
  beforeEach(async () => {
    const tables = buildLog([
      { studyDate: "2027-01-05", minutes: 20, note: "Unit 1" },
      { studyDate: "2027-01-05", minutes: 25, note: "Unit 2" },
      { studyDate: "2027-01-06", minutes: 10, note: "Unit 3" },
    ]);
    await renderApp({ url, tables });
    await pressButton("Tuesday, January 5: 45 min");
  });

  test("lists only that day's sessions", () => {
    const notes = screen.getAllByText(/^Unit/).map((element) => element.props.children);

    expect(notes.sort()).toEqual(["Unit 1", "Unit 2"]);
  });

  test("opens a session in Edit", async () => {
    await pressButton(/Unit 2/);

    expect(screen.getByLabelText("What you studied")).toHaveDisplayValue("Unit 2");
  });

  test("adds a session to that day's cell", async () => {
    await pressButton("Add study");
    await typeText("Minutes", "10");

    await pressButton("Save");

    expect(screen.getByLabelText("Tuesday, January 5: 55 min")).toBeVisible();
  });
});

describe("after a flight east over the date line", () => {
  function renderInVancouver(today, studyDates) {
    const tables = buildTables({
      preferences: [buildPreferences({ timeZone: "America/Vancouver" })],
      material: [buildMaterial()],
      studySession: studyDates.map((studyDate) => buildSession({ studyDate })),
    });
    const services = createFakeServices();
    services.deviceLocale.timeZone = "America/Vancouver";
    return renderApp({ url, tables, services, now: `${today}T20:00:00Z` });
  }

  test("the streak includes the session dated tomorrow", async () => {
    await renderInVancouver("2027-01-09", ["2027-01-09", "2027-01-10"]);

    expect(screen.getByLabelText("Current streak: 2 days. Since Jan 9")).toBeVisible();
  });

  test("tomorrow's sheet lists its session but offers no new one", async () => {
    await renderInVancouver("2027-01-09", ["2027-01-10"]);

    await pressButton("Sunday, January 10: 30 min");

    expect(screen.getByText("1 session · 30 min")).toBeVisible();
    expect(screen.queryByText("Add study")).not.toBeOnTheScreen();
  });

  test("a session in the next month can be reached", async () => {
    await renderInVancouver("2027-01-31", ["2027-02-01"]);

    await pressButton("Next month");

    expect(screen.getByLabelText("Monday, February 1: 30 min")).toBeVisible();
  });
});
