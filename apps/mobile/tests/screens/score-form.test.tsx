import { listLiveRecords, type ScoreRecord } from "@fukuro/core/records";
import { buildScore, buildTables } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { advanceTime, pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderScoreForm(buttonName: string, scores: Partial<ScoreRecord>[] = []) {
  const tables = buildTables({ scoreRecord: scores.map(buildScore) });
  const { getStoredState } = await renderApp({ url: "/scores", tables });
  await pressButton(buttonName);
  return { listScores: () => listLiveRecords(getStoredState().tables.scoreRecord) };
}

async function enterScore(testName: string, score: string) {
  await pressControl("radio", testName);
  await typeText("Score", score);
}

describe("validation", () => {
  test.each([
    ["TOEIC L&R", "1000", "10 to 990, in steps of 5"],
    ["TOEIC S&W", "255", "0 to 400, in steps of 10"],
    ["EIKEN", "", "0 to 3,400, in steps of 1"],
    ["IELTS", "6.3", "0 to 9, in steps of 0.5"],
    ["TOEFL iBT", "80", "1 to 6, in steps of 0.5"],
  ])("%s %p stays as typed, above the accepted values", async (testName, score, expectedValues) => {
    await renderScoreForm("Add score");
    await enterScore(testName, score);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(`Enter a score from ${expectedValues}.`);
    expect(screen.getByLabelText("Score")).toHaveDisplayValue(score);
  });

  test("a scale that accepts the score clears its message", async () => {
    await renderScoreForm("Add score");
    await enterScore("TOEFL iBT", "80");
    await pressButton("Save");

    await pressControl("radio", "0–120 points");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("a custom test needs a name", async () => {
    await renderScoreForm("Add score");
    await enterScore("Other", "58");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  });

  test.each([
    ["IELTS", "6,5", 6.5],
    ["EIKEN", "1,980", 1980],
    ["TOEIC L&R", "７１５", 715],
  ])("%s %p is saved as %p", async (testType, typedScore, expectedScore) => {
    const { listScores } = await renderScoreForm("Add score");
    await enterScore(testType, typedScore);

    await pressButton("Save");

    expect(listScores()).toMatchObject([{ testType, score: expectedScore }]);
  });
});

describe("adding", () => {
  test("a test with half points gets the decimal keypad", async () => {
    await renderScoreForm("Add score");

    await pressControl("radio", "IELTS");

    expect(screen.getByLabelText("Score")).toHaveProp("inputMode", "decimal");
  });

  test("an earlier custom test fills the name on a tap", async () => {
    await renderScoreForm("Add score", [
      {},
      { testType: "other", customName: "Versant", takenOn: "2026-01-01" },
    ]);
    await pressControl("radio", "Other");

    await pressButton("Versant");

    expect(screen.getByLabelText("Test name")).toHaveDisplayValue("Versant");
  });

  test("Scores shows the saved score's test, though another was taken later", async () => {
    await renderScoreForm("Add score", [{ takenOn: "2027-01-09" }]);
    await enterScore("IELTS", "7");
    await pressControl("radio", "Yesterday");

    await pressButton("Save");

    expect(screen.getByText("7.0 / 9.0", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each(["Q&A #1/2?", "100% mock", "英検 模試"])(
    "Scores shows a saved custom test named %p",
    async (name) => {
      await renderScoreForm("Add score", [{ takenOn: "2027-01-09" }]);
      await enterScore("Other", "58");
      await typeText("Test name", name);
      await pressControl("radio", "Yesterday");

      await pressButton("Save");

      expect(screen.getByText("Jan 8, 2027", { includeHiddenElements: true })).toBeOnTheScreen();
    },
  );

  test("a form opened after midnight starts with the new date", async () => {
    const { getStoredState } = await renderApp({
      url: "/scores",
      now: "2027-01-09T23:59:00+09:00",
    });
    await advanceTime(120_000);
    await pressButton("Add score");
    await typeText("Score", "550");

    await pressButton("Save");

    expect(listLiveRecords(getStoredState().tables.scoreRecord)).toMatchObject([
      { takenOn: "2027-01-10" },
    ]);
  });
});

describe("editing", () => {
  test("replaces the score", async () => {
    const { listScores } = await renderScoreForm("Mar 15, 2026", [
      { score: 550, takenOn: "2026-03-15" },
    ]);
    await typeText("Score", "555");

    await pressButton("Save");

    expect(listScores()).toMatchObject([{ score: 555, takenOn: "2026-03-15" }]);
  });

  test("saves a score that a flight has left dated tomorrow", async () => {
    const { listScores } = await renderScoreForm("Jan 10, 2027", [{ takenOn: "2027-01-10" }]);
    await typeText("Note", "Edited in Vancouver");

    await pressButton("Save");

    expect(listScores()).toMatchObject([{ takenOn: "2027-01-10", note: "Edited in Vancouver" }]);
  });

  test("Delete removes the score", async () => {
    const { listScores } = await renderScoreForm("Mar 15, 2026", [{ takenOn: "2026-03-15" }]);
    await pressButton("Delete score");

    await pressButton("Delete");

    expect(listScores()).toEqual([]);
  });

  test("Scores stays on a test whose latest score is deleted", async () => {
    await renderScoreForm("Dec 6, 2026", [
      { takenOn: "2026-03-15" },
      { takenOn: "2026-06-01", testType: "EIKEN" },
      { takenOn: "2026-12-06" },
    ]);
    await pressButton("Delete score");

    await pressButton("Delete");

    expect(screen.getByText("Mar 15, 2026", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("a link to a missing score says so", async () => {
    await renderApp({ url: "/score?id=missing" });

    expect(screen.getByText("There’s nothing here")).toBeVisible();
  });
});
