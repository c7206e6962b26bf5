import { foldName, type NumberRange } from "../input";
import type { ScoreRecord, ScoreScale, TestType } from "../records";

export const TEST_TYPES = [
  "TOEIC L&R",
  "TOEIC S&W",
  "EIKEN",
  "IELTS",
  "TOEFL iBT",
  "other",
] as const satisfies readonly TestType[];

export const SCORE_SCALES = ["band", "points"] as const satisfies readonly ScoreScale[];

const CEFR_LEVELS_DESCENDING = ["C2", "C1", "B2", "B1", "A2", "A1"] as const;

export type CefrLevel = (typeof CEFR_LEVELS_DESCENDING)[number];

/** What makes scores comparable. Only TOEFL iBT has a scale, and only "other" has a name. */
export type TestIdentity = Pick<ScoreRecord, "testType" | "scoreScale" | "customName">;

export type ScaledTest = Pick<TestIdentity, "testType" | "scoreScale">;

export interface ScoreRange extends NumberRange {
  readonly step: number;
}

interface TestDefinition {
  readonly range: ScoreRange;
  /** The lowest total of each level, from published comparison tables. */
  readonly cefrMinimums: Partial<Record<CefrLevel, number>>;
}

const DEFINITIONS_BY_TEST_TYPE: Record<TestType, TestDefinition> = {
  "TOEIC L&R": {
    range: { min: 10, max: 990, step: 5 },
    cefrMinimums: { A1: 120, A2: 225, B1: 550, B2: 785, C1: 945 },
  },
  "TOEIC S&W": {
    range: { min: 0, max: 400, step: 10 },
    cefrMinimums: { A1: 80, A2: 160, B1: 240, B2: 310, C1: 360 },
  },
  EIKEN: {
    range: { min: 0, max: 3400, step: 1 },
    cefrMinimums: { A1: 1400, A2: 1700, B1: 1950, B2: 2300, C1: 2600 },
  },
  IELTS: {
    range: { min: 0, max: 9, step: 0.5 },
    cefrMinimums: { B1: 4, B2: 5.5, C1: 7, C2: 8.5 },
  },
  "TOEFL iBT": {
    range: { min: 0, max: 120, step: 1 },
    cefrMinimums: { B1: 42, B2: 72, C1: 95, C2: 114 },
  },
  other: { range: { min: 0, max: 10_000, step: 0.01 }, cefrMinimums: {} },
};

/** TOEFL iBT's scale since January 2026. */
const TOEFL_BAND_DEFINITION: TestDefinition = {
  range: { min: 1, max: 6, step: 0.5 },
  cefrMinimums: { A1: 1, A2: 2, B1: 3, B2: 4, C1: 5, C2: 6 },
};

function getDefinition({ testType, scoreScale }: ScaledTest): TestDefinition {
  return testType === "TOEFL iBT" && scoreScale === "band"
    ? TOEFL_BAND_DEFINITION
    : DEFINITIONS_BY_TEST_TYPE[testType];
}

export function getScoreRange(test: ScaledTest): ScoreRange {
  return getDefinition(test).range;
}

/** The approximate level. Null for a custom test, and below a test's lowest level. */
export function getCefrLevel(test: ScaledTest, score: number): CefrLevel | null {
  const { cefrMinimums } = getDefinition(test);
  return CEFR_LEVELS_DESCENDING.find((level) => score >= (cefrMinimums[level] ?? Infinity)) ?? null;
}

/** Equal for the scores that share a graph. */
export function getTestKey({ testType, scoreScale, customName }: TestIdentity): string {
  return `${testType}:${scoreScale ?? foldName(customName ?? "")}`;
}

/** `score` has at most two decimals. */
export function isScoreInRange(score: number, { min, max, step }: ScoreRange): boolean {
  return min <= score && score <= max && toHundredths(score) % toHundredths(step) === 0;
}

/** Subtracts without binary rounding error: 80.3 − 80.1 is 0.2. */
export function subtractScores(minuend: number, subtrahend: number): number {
  return (toHundredths(minuend) - toHundredths(subtrahend)) / 100;
}

function toHundredths(score: number): number {
  return Math.round(score * 100);
}
