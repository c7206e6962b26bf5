import type { ExamTarget } from "@fukuro/core/records";
import { selectProfile } from "@fukuro/core/settings";
import { buildExamTarget, buildProfile, buildScore, buildTables } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { advanceTime, pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const PAST_EXAM = { testType: "IELTS", targetScore: 7, examDate: "2027-01-03" } as const;

async function renderWithTarget(url: string, target: Partial<ExamTarget> | null) {
  const tables = buildTables({
    profile: [buildProfile({ examTarget: target && buildExamTarget(target) })],
    scoreRecord: [
      buildScore({ score: 550, takenOn: "2026-03-15" }),
      buildScore({ score: 715, takenOn: "2026-12-06" }),
    ],
  });
  const { getStoredState } = await renderApp({ url, tables });
  return { getStoredTarget: () => selectProfile(getStoredState().tables).examTarget };
}

describe("the card", () => {
  test.each([
    ["2027-03-14", "64 days to your exam"],
    ["2027-01-10", "Your exam is tomorrow"],
    ["2027-01-09", "Your exam is today"],
    ["2027-01-08", "How was the exam?"],
  ])("of an exam on %s reads %p", async (examDate, expectedTitle) => {
    await renderWithTarget("/", { examDate });

    expect(screen.getByRole("button", { name: expectedTitle })).toBeVisible();
  });

  test.each([
    [{ targetScore: 800 }, "Mar 14 · 85 points to go"],
    [{ targetScore: 700 }, "Mar 14 · Target reached"],
    [{ testType: "IELTS", targetScore: 7 }, "Mar 14 · IELTS"],
  ])("of %j reads %p under a TOEIC score of 715", async (target, expectedDetail) => {
    await renderWithTarget("/scores", target);

    expect(screen.getByText(expectedDetail)).toBeVisible();
  });

  test("states the target on Home while its test has no score", async () => {
    await renderWithTarget("/", { testType: "IELTS", targetScore: 7 });

    expect(screen.getByText("Mar 14 · Target 7.0")).toBeVisible();
  });
});

describe("the graph", () => {
  test("includes the target of its own test", async () => {
    await renderWithTarget("/scores", { targetScore: 800 });

    expect(screen.getByRole("img")).toHaveAccessibleName(/715; Target 800$/);
  });

  test("omits the target of another test", async () => {
    await renderWithTarget("/scores", { testType: "IELTS", targetScore: 7 });

    expect(screen.getByRole("img")).toHaveAccessibleName(/715$/);
  });
});

describe("the form", () => {
  test("needs a date", async () => {
    await renderWithTarget("/exam-target", null);
    await typeText("Target score", "800");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a date.");
  });

  test("disables past days", async () => {
    await renderWithTarget("/exam-target", null);

    await pressButton("Exam date: Pick a date");

    expect(screen.getByRole("radio", { name: "Friday, January 8" })).toBeDisabled();
  });

  test("refuses a date that has passed since it was picked", async () => {
    await renderApp({ url: "/exam-target", now: "2027-01-09T23:59:00+09:00" });
    await typeText("Target score", "800");
    await pressButton("Exam date: Pick a date");
    await pressControl("radio", "Saturday, January 9");
    await advanceTime(120_000);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose today or a later date.");
  });

  test("refuses a target outside the test's range", async () => {
    await renderWithTarget("/exam-target", {});
    await typeText("Target score", "995");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Enter a score from 10 to 990, in steps of 5.",
    );
  });

  test("changes the target", async () => {
    const { getStoredTarget } = await renderWithTarget("/exam-target", { targetScore: 800 });
    await typeText("Target score", "860");

    await pressButton("Save");

    expect(getStoredTarget()).toEqual(buildExamTarget({ targetScore: 860 }));
  });

  test("removes the target", async () => {
    const { getStoredTarget } = await renderWithTarget("/exam-target", {});

    await pressButton("Remove exam target");

    expect(getStoredTarget()).toBeNull();
  });
});

describe("after the exam", () => {
  test("the card opens the score form with the exam's test and date", async () => {
    await renderWithTarget("/", PAST_EXAM);

    await pressButton("Record your IELTS score");

    expect(screen.getByRole("radio", { name: "IELTS" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Sun, Jan 3" })).toBeChecked();
  });

  test("a score recorded from Home opens Scores", async () => {
    await renderWithTarget("/", PAST_EXAM);
    await pressButton("Record your IELTS score");
    await typeText("Score", "6.5");

    await pressButton("Save");

    expect(screen).toHavePathname("/scores");
  });

  test("Dismiss removes the card", async () => {
    await renderWithTarget("/", PAST_EXAM);

    await pressButton("Dismiss exam");

    expect(screen.queryByText("How was the exam?")).not.toBeOnTheScreen();
  });

  test("Undo restores a dismissed card", async () => {
    await renderWithTarget("/", PAST_EXAM);
    await pressButton("Dismiss exam");

    await pressButton("Undo");

    expect(screen.getByText("How was the exam?")).toBeVisible();
  });
});
