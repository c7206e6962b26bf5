import type { ScoreTemplate } from "./content";

const QUIZ_COUNT = 40;

/** The graphs that are hardest to draw: equal scores, two on one day, and 40 points. */
export const EDGE_CASE_SCORE_TEMPLATES: readonly ScoreTemplate[] = [
  ...[400, 190, 30].map((daysAgo): ScoreTemplate => ({
    testType: "TOEIC S&W",
    score: 280,
    daysAgo,
  })),
  ...[4, 4.5].map((score): ScoreTemplate => ({
    testType: "TOEFL iBT",
    scoreScale: "band",
    score,
    daysAgo: 10,
  })),
  ...Array.from({ length: QUIZ_COUNT }, (_, index): ScoreTemplate => ({
    testType: "other",
    customName: { en: "Class quiz", ja: "小テスト" },
    score: Math.round(48 + index + 9 * Math.sin(index * index)),
    daysAgo: (QUIZ_COUNT - index) * 14,
  })),
];
