import { countDaysBetween, type LocalDate } from "../dates";
import { memoize, type ExamTarget, type ScoreRecord, type Tables } from "../records";
import { selectProfile } from "../settings";
import { getTestKey, subtractScores } from "./catalog";
import { selectLatestScore } from "./series";

export interface ExamCountdown {
  readonly target: ExamTarget;
  /** The `key` of the series whose graph shows the target line. */
  readonly testKey: string;
  /** 0 on the day of the exam. Negative after it, while its score is still to be recorded. */
  readonly remainingDays: number;
  /** From the latest score to the target: 0 once reached, and null without a score. */
  readonly remainingPoints: number | null;
}

/** Null without a target, and once a score of its test is dated on or after the exam. */
export function selectExamCountdown(tables: Tables, today: LocalDate): ExamCountdown | null {
  const target = selectProfile(tables).examTarget;
  if (!target) return null;
  const latestScore = selectLatestScore(tables, target);
  if (latestScore && latestScore.takenOn >= target.examDate) return null;
  return buildCountdown(target, latestScore, today);
}

const buildCountdown = memoize(
  (target: ExamTarget, latestScore: ScoreRecord | undefined, today: LocalDate): ExamCountdown => ({
    target,
    testKey: getTestKey(target),
    remainingDays: countDaysBetween(today, target.examDate),
    remainingPoints: latestScore
      ? Math.max(0, subtractScores(target.targetScore, latestScore.score))
      : null,
  }),
);
