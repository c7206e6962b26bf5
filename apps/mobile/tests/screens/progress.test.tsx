import {
  buildMaterial,
  buildReviewLog,
  buildSession,
  buildStudyLog,
  buildTables,
  generateTestId,
} from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

function renderProgress(tables, now) {
  return renderApp({ url: "/progress", tables, now });
}

/** "Book 1" has 10 minutes, "Book 2" has 20, and so on. */
function buildMaterialLog(materialCount) {
  const materials = Array.from({ length: materialCount }, (_, index) =>
    buildMaterial({ id: generateTestId(), name: `Book ${index + 1}` }),
  );
  const sessions = materials.map(({ id }, index) =>
    buildSession({ materialId: id, minutes: (index + 1) * 10 }),
  );
  return buildTables({ material: materials, studySession: sessions });
}

test("a new learner can open the session form from the introduction", async () => {
  await renderProgress();

  await pressButton("Add study");

  expect(screen).toHavePathname("/session");
});

describe("the statistics", () => {
  const threeDayLog = buildStudyLog({ "2027-01-06": 30, "2027-01-07": 30, "2027-01-08": 30 });

  test("show the total time in hours and in minutes", async () => {
    await renderProgress(buildStudyLog({ "2027-01-07": 600, "2027-01-08": 445 }));

    expect(screen.getByLabelText(/^Total study time/)).toHaveTextContent(
      /17 h\s*25 min\s*1,045 minutes/,
    );
  });

  test("show the session count while the total is under an hour", async () => {
    await renderProgress(buildStudyLog({ "2027-01-07": 20, "2027-01-08": 25 }));

    expect(screen.getByLabelText("Total study time: 45 min. 2 sessions")).toBeVisible();
  });

  test("show whole hours from 100 hours, beside the exact minutes", async () => {
    const studySession = Array.from({ length: 11 }, () => buildSession({ minutes: 599 }));

    await renderProgress(buildTables({ material: [buildMaterial()], studySession }));

    expect(screen.getByLabelText("Total study time: 109 h. 6,589 minutes")).toBeVisible();
  });

  test("count the recorded days, and those of the last 30", async () => {
    await renderProgress(buildStudyLog({ "2026-12-10": 5, "2026-12-11": 5, "2027-01-09": 5 }));

    expect(screen.getByLabelText("Days with a record: 3 days. 2 of the last 30")).toBeVisible();
  });

  test("keep the streak while today has no session", async () => {
    await renderProgress(threeDayLog);

    expect(screen.getByLabelText("Current streak: 3 days. Since Jan 6")).toBeVisible();
  });

  test("reset only the current streak after a day without a session", async () => {
    await renderProgress(threeDayLog, "2027-01-10T00:01:00+09:00");

    expect(screen.getByLabelText("Current streak: 0 days. Start one today")).toBeVisible();
    expect(screen.getByLabelText("Best streak: 3 days. Jan 6 – Jan 8")).toBeVisible();
  });
});

describe("the minutes by material", () => {
  test("list the five most studied materials", async () => {
    await renderProgress(buildMaterialLog(6));

    const names = screen.getAllByText(/^Book/).map((element) => element.props.children);
    expect(names).toEqual(["Book 6", "Book 5", "Book 4", "Book 3", "Book 2"]);
  });

  test("expand to every material", async () => {
    await renderProgress(buildMaterialLog(6));

    await pressButton("Show all 6");

    expect(screen.getByRole("group", { name: "Book 1" })).toHaveTextContent(/10 min$/);
  });

  test("omit a material without a session", async () => {
    const unusedMaterial = buildMaterial({ id: generateTestId(), name: "Unopened" });

    await renderProgress(
      buildTables({ material: [buildMaterial(), unusedMaterial], studySession: [buildSession()] }),
    );

    expect(screen.queryByText("Unopened")).not.toBeOnTheScreen();
  });
});

describe("the review card", () => {
  const reviewLog = buildReviewLog([
    { dueDate: "2027-01-02", status: "done" },
    { dueDate: "2027-01-04", status: "done" },
    { dueDate: "2027-01-08", status: "skipped" },
    { dueDate: "2027-01-10" },
  ]);

  test("shows the share of the due reviews that were done", async () => {
    await renderProgress(reviewLog);

    expect(screen.getByText("2 of 3 reviews done")).toBeVisible();
    expect(screen.getByText("66%")).toBeVisible();
  });

  test("counts tomorrow's reviews", async () => {
    await renderProgress(reviewLog);

    expect(screen.getByText("1 due tomorrow")).toBeVisible();
  });

  test("shows no rate before a review has come due", async () => {
    await renderProgress(buildReviewLog([{ dueDate: "2027-01-10" }]));

    expect(screen.getByText("No reviews due yet")).toBeVisible();
    expect(screen.queryByText(/%$/)).not.toBeOnTheScreen();
  });
});
