import type { ScoreRecord, StudySession } from "@fukuro/core/records";
import {
  buildExamTarget,
  buildMaterial,
  buildProfile,
  buildScore,
  buildSession,
  buildTables,
} from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { selectSegment } from "../support/interactions";
import { createRejectingServices, renderApp } from "../support/render-app";

const MARCH_SCORE = { score: 550, takenOn: "2026-03-15" };
const JUNE_SCORE = { score: 620, takenOn: "2026-06-21" };

function renderScores(scores: Partial<ScoreRecord>[], sessions: Partial<StudySession>[] = []) {
  const tables = buildTables({
    scoreRecord: scores.map(buildScore),
    material: [buildMaterial()],
    studySession: sessions.map(buildSession),
  });
  return renderApp({ url: "/scores", tables });
}

function getRow(date: string) {
  return screen.getByRole("button", { name: date });
}

describe("the graph", () => {
  test("is replaced by a prompt without a score", async () => {
    await renderScores([]);

    expect(screen.getByRole("button", { name: "Add your first score" })).toBeVisible();
  });

  test("needs a second score", async () => {
    await renderScores([MARCH_SCORE]);

    expect(screen.getByText("Add another score to see a trend.")).toBeVisible();
  });

  test("speaks its points in date order, with the ampersand unescaped", async () => {
    await renderScores([JUNE_SCORE, MARCH_SCORE]);

    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Graph of TOEIC L&R scores. Mar 15, 2026: 550; Jun 21, 2026: 620",
    );
  });

  test("has the approximate CEFR level of the latest score above it", async () => {
    await renderScores([MARCH_SCORE, { score: 785 }]);

    expect(screen.getByText("Approx. CEFR B2")).toBeVisible();
  });

  test("follows the test filter", async () => {
    await renderScores([MARCH_SCORE, JUNE_SCORE, { testType: "IELTS", score: 6 }]);

    await selectSegment("TOEIC L&R");

    expect(screen.getByRole("img")).toHaveAccessibleName(/^Graph of TOEIC L&R/);
  });
});

describe("a history row", () => {
  test.each([
    [620, /\+70$/],
    [550, /±0$/],
    [535, /−15$/],
  ])("of %i after 550 shows the change", async (score, expectedChange) => {
    await renderScores([MARCH_SCORE, { ...JUNE_SCORE, score }]);

    expect(getRow("Jun 21, 2026")).toHaveTextContent(expectedChange);
  });

  test.each([
    [[80], "1 h 20 min"],
    [[600, 100], "12 h"],
  ])("shows sessions of %j minutes as %s studied", async (sessionMinutes, expectedDuration) => {
    const sessions = sessionMinutes.map((minutes) => ({ studyDate: "2026-04-01", minutes }));

    await renderScores([MARCH_SCORE, JUNE_SCORE], [{ studyDate: "2026-03-01" }, ...sessions]);

    expect(screen.getByText(`${expectedDuration} studied since last test`)).toBeVisible();
  });

  test("shows the note", async () => {
    await renderScores([{ ...MARCH_SCORE, note: "Ran out of time" }]);

    expect(getRow("Mar 15, 2026")).toHaveTextContent(/Ran out of time/);
  });

  test("shows a whole band score with one decimal", async () => {
    await renderScores([{ ...MARCH_SCORE, testType: "IELTS", score: 7 }]);

    expect(getRow("Mar 15, 2026")).toHaveTextContent(/^7\.0/);
  });

  test("marks a score that the server rejected", async () => {
    const services = createRejectingServices("scoreRecord");

    await renderApp({
      url: "/scores",
      services,
      tables: buildTables({ scoreRecord: [buildScore(MARCH_SCORE)] }),
    });

    expect(getRow("Mar 15, 2026")).toHaveTextContent(/Not backed up/);
  });
});

describe("the card on Progress", () => {
  const scoreRecord = [buildScore(JUNE_SCORE)];
  const profile = [buildProfile({ examTarget: buildExamTarget({ examDate: "2027-01-19" }) })];

  test.each([
    ["Track TOEIC, EIKEN and more", {}],
    ["TOEIC L&R 620", { scoreRecord }],
    ["TOEIC L&R 620 · exam in 10 days", { scoreRecord, profile }],
    [
      "TOEIC L&R · exam in 10 days",
      { scoreRecord: [buildScore({ testType: "IELTS", score: 6 })], profile },
    ],
  ])("reads %p", async (expectedSummary, records) => {
    await renderApp({ url: "/progress", tables: buildTables(records) });

    expect(screen.getByRole("button", { name: expectedSummary })).toBeVisible();
  });
});
