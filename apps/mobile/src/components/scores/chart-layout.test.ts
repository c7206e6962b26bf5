import { addDays } from "@fukuro/core/dates";
import { array, assert, integer, property, tuple } from "fast-check";

import { CHART_HEIGHT, type ChartInput, computeChartLayout } from "./chart-layout";
import { isBoxClear } from "./label-placement";

/** The width inside the card on a screen that is 320 points wide. */
const WIDTH = 246;

function computeLayout(dayScorePairs: number[][], fields: Partial<ChartInput> = {}) {
  return computeChartLayout({
    scores: dayScorePairs.map(([dayIndex, score]) => ({
      takenOn: addDays("2026-01-01", dayIndex),
      score,
    })),
    range: { min: 10, max: 990, step: 5 },
    target: null,
    width: WIDTH,
    formatScore: String,
    formatDate: (date) => date.slice(5),
    ...fields,
  });
}

function listTexts(labels) {
  return labels.map(({ text }) => text);
}

test("x is proportional to time", () => {
  const [first, second, last] = computeLayout([
    [0, 550],
    [10, 600],
    [100, 620],
  ]).points;

  expect((second.x - first.x) / (last.x - first.x)).toBeCloseTo(0.1);
});

test("equal scores lie halfway up the plot", () => {
  const { points } = computeLayout([
    [0, 600],
    [90, 600],
  ]);

  expect(points.map(({ y }) => y)).toEqual([90, 90]);
});

test("the label of a dip goes below its point", () => {
  const { points, scoreLabels } = computeLayout([
    [0, 780],
    [10, 560],
    [20, 790],
    [100, 800],
  ]);

  expect(scoreLabels.find(({ text }) => text === "560").top).toBeGreaterThan(points[1].y);
});

describe("two scores on one day", () => {
  const { scoreLabels, dateLabels } = computeLayout([
    [0, 600],
    [0, 605],
  ]);

  test("both have a label", () => {
    expect(listTexts(scoreLabels)).toEqual(["605", "600"]);
  });

  test("share one date label", () => {
    expect(listTexts(dateLabels)).toEqual(["01-01"]);
  });
});

describe("40 scores", () => {
  const { scoreLabels, dateLabels } = computeLayout(
    Array.from({ length: 40 }, (_, index) => [index * 7, index === 20 ? 850 : 550 + index * 5]),
  );

  test("label only the latest and the highest", () => {
    expect(listTexts(scoreLabels)).toEqual(["745", "850"]);
  });

  test("label as many dates as fit, including both ends", () => {
    expect(listTexts(dateLabels)).toEqual(["01-01", "03-19", "06-04", "10-01"]);
  });
});

describe("the target", () => {
  const scores = [
    [0, 550],
    [90, 715],
  ];

  test.each([
    [800, 26],
    [400, 154],
  ])("of %i extends the axis to its line at y=%i", (score, expectedY) => {
    const { targetLine } = computeLayout(scores, { target: { score, text: "Target" } });

    expect(targetLine.y).toBe(expectedY);
  });

  test("has its label at the left when the latest score is on its line", () => {
    const { targetLine, minX } = computeLayout(scores, { target: { score: 715, text: "Target" } });

    expect(targetLine.label.left).toBe(minX);
  });
});

describe("for any scores and target", () => {
  const score = integer({ min: 2, max: 198 }).map((stepCount) => stepCount * 5);
  const layouts = tuple(
    array(tuple(integer({ min: 0, max: 400 }), score), {
      minLength: 2,
      maxLength: 40,
      size: "max",
    }),
    score,
  ).map(([pairs, targetScore]) =>
    computeLayout(
      pairs.sort(([leftDay], [rightDay]) => leftDay - rightDay),
      { target: { score: targetScore, text: `Target ${targetScore}` } },
    ),
  );

  function assertEachLabel(isValid) {
    assert(
      property(layouts, ({ scoreLabels, dateLabels, gridlines, targetLine, points }) => {
        const lineLabels = [...gridlines, targetLine].map(({ label }) => label);
        const labels = [...scoreLabels, ...dateLabels, ...lineLabels];
        return labels.every((label, index) =>
          isValid(label, { boxes: labels.slice(0, index), polylines: [points] }),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  }

  test("no label covers the line or another label", () => {
    assertEachLabel(isBoxClear);
  });

  test("every label is inside the chart", () => {
    assertEachLabel(
      ({ left, top, width, height }) =>
        left >= 0 && top >= 0 && left <= WIDTH - width && top + height <= CHART_HEIGHT,
    );
  });
});
