import { getScoreTicks } from "./score-ticks";

const TOEIC_RANGE = { min: 10, max: 990, step: 5 };
const IELTS_RANGE = { min: 0, max: 9, step: 0.5 };

test("ticks are round scores around the data", () => {
  expect(getScoreTicks([550, 715, 800], TOEIC_RANGE)).toEqual([500, 600, 700, 800]);
});

test("equal scores get room above and below", () => {
  expect(getScoreTicks([600, 600], TOEIC_RANGE)).toEqual([560, 580, 600, 620, 640]);
});

test("ticks stay within the test's range", () => {
  expect(getScoreTicks([10, 990], TOEIC_RANGE)).toEqual([10, 500, 990]);
});

test("ticks are no finer than the test's step", () => {
  expect(getScoreTicks([6, 6.5], IELTS_RANGE)).toEqual([5.5, 6, 6.5, 7]);
});

test("scores of zero get an axis that starts at zero", () => {
  expect(getScoreTicks([0, 0], IELTS_RANGE)).toEqual([0, 0.5, 1, 1.5]);
});
