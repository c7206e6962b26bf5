export type TitleMetric =
  | "sessionCount"
  | "totalMinutes"
  | "recordedDayCount"
  | "bestStreak"
  | "completedReviewCount"
  | "studiedMaterialTypeCount"
  | "scoreCount"
  | "personalBestCount"
  | "studyGapCount";

/** A title unlocks once its metric reaches the threshold. */
interface UnlockRule {
  readonly metric: TitleMetric;
  readonly threshold: number;
}

export const TITLES = [
  { id: "first-step", metric: "sessionCount", threshold: 1 },
  { id: "regular", metric: "sessionCount", threshold: 100 },
  { id: "devoted", metric: "sessionCount", threshold: 1000 },
  { id: "ten-hours-in", metric: "totalMinutes", threshold: 600 },
  { id: "fifty-hours", metric: "totalMinutes", threshold: 3000 },
  { id: "hundred-hours", metric: "totalMinutes", threshold: 6000 },
  { id: "five-hundred-hours", metric: "totalMinutes", threshold: 30_000 },
  { id: "thousand-hours", metric: "totalMinutes", threshold: 60_000 },
  { id: "warming-up", metric: "recordedDayCount", threshold: 7 },
  { id: "steady-learner", metric: "recordedDayCount", threshold: 30 },
  { id: "hundred-days", metric: "recordedDayCount", threshold: 100 },
  { id: "year-of-english", metric: "recordedDayCount", threshold: 365 },
  { id: "full-week", metric: "bestStreak", threshold: 7 },
  { id: "unbroken-month", metric: "bestStreak", threshold: 30 },
  { id: "second-look", metric: "completedReviewCount", threshold: 1 },
  { id: "curve-beater", metric: "completedReviewCount", threshold: 100 },
  { id: "memory-master", metric: "completedReviewCount", threshold: 1000 },
  { id: "all-rounder", metric: "studiedMaterialTypeCount", threshold: 4 },
  { id: "test-taker", metric: "scoreCount", threshold: 1 },
  { id: "personal-best", metric: "personalBestCount", threshold: 1 },
  { id: "welcome-back", metric: "studyGapCount", threshold: 1 },
] as const satisfies readonly (UnlockRule & { id: string })[];

export type TitleId = (typeof TITLES)[number]["id"];

export interface Title extends UnlockRule {
  readonly id: TitleId;
}
