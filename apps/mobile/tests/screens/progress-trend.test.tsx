import { buildMaterial, buildStudyLog, generateTestId } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { pressControl, selectSegment } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderTrend(unitLabel, tables) {
  await renderApp({ url: "/progress", tables });
  await selectSegment(unitLabel);
}

test.each([
  ["Days", "Yesterday: 20 min"],
  ["Weeks", "Jan 4 – Jan 10: 50 min"],
  ["Months", "January 2027: 1 h 30 min"],
])("%s has a bar that is spoken as %p", async (unitLabel, barName) => {
  const tables = buildStudyLog({ "2027-01-01": 40, "2027-01-04": 30, "2027-01-08": 20 });

  await renderTrend(unitLabel, tables);

  expect(screen.getByRole("radio", { name: barName })).toBeVisible();
});

test.each([
  [118, "18% more"],
  [75, "25% less"],
  [100, "Same pace"],
])("%i minutes after a period with 100 shows %p", async (minutes, expectedText) => {
  await renderTrend("Days", buildStudyLog({ "2026-12-27": 100, "2027-01-05": minutes }));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a period without sessions says so", async () => {
  await renderTrend("Days", buildStudyLog({ "2026-10-01": 30 }));

  expect(screen.getByText("Nothing logged in this period")).toBeVisible();
});

describe("a tapped bar", () => {
  const barName = "Tue, Jan 5: 55 min";

  beforeEach(async () => {
    const video = buildMaterial({ id: generateTestId(), name: "Talks", type: "video" });
    const sessions = [
      { studyDate: "2027-01-05", minutes: 30 },
      { studyDate: "2027-01-05", minutes: 25, material: { id: video.id } },
      { studyDate: "2027-01-06", minutes: 40, material: { id: video.id } },
    ];
    await renderTrend("Days", buildLog(sessions, [buildMaterial(), video]));
    await pressControl("radio", barName);
  });

  test("shows its total in place of the average", () => {
    expect(screen.getByRole("group", { name: "Tue, Jan 5" })).toHaveTextContent(/55 min$/);
  });

  test("shows its minutes for each material type", () => {
    expect(screen.getByRole("group", { name: "Video" })).toHaveTextContent(/25 min$/);
  });

  test("is deselected by a second tap", async () => {
    await pressControl("radio", barName);

    expect(screen.getByRole("group", { name: "Daily average" })).toHaveTextContent(/19 min$/);
  });

  test("is deselected by a change of unit", async () => {
    await selectSegment("Weeks");

    expect(screen.getByText("Weekly average")).toBeVisible();
  });
});
