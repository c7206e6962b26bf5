import { z } from "zod";

import type { LocalDate } from "../dates";
import { createDateField, createNoteField, parseTypedScore, reportIssue } from "../input";
import type { DateFieldOptions } from "../input";
import type { EntityData, Tables } from "../records";
import { selectExamCountdown } from "./exam-countdown";
import { selectSeriesOrLatest } from "./series";
import { getTestFormValues, testFieldsSchema, toTestIdentity, validateScore } from "./test-fields";
import type { TestFormValues } from "./test-fields";

export const MAX_SCORE_NOTE_LENGTH = 200;

export interface ScoreFormValues extends TestFormValues {
  score: string;
  takenOn: LocalDate;
  note: string;
}

export type ScoreInput = EntityData<"scoreRecord">;

export function createScoreFormSchema(
  dateOptions: DateFieldOptions,
): z.ZodType<ScoreInput, ScoreFormValues> {
  return testFieldsSchema
    .safeExtend({
      score: z.string().transform(parseTypedScore),
      takenOn: createDateField("past", dateOptions),
      note: createNoteField(MAX_SCORE_NOTE_LENGTH, "scoreNoteTooLong"),
    })
    .superRefine((values, context) => {
      reportIssue(context, validateScore(values, values.score), "score");
    })
    .transform((values) => ({ ...values, ...toTestIdentity(values) }));
}

/** The form's initial values, from a score to edit or from whatever is known of a new one. */
export function getScoreFormValues(
  source: Pick<ScoreInput, "takenOn"> & Partial<ScoreInput>,
): ScoreFormValues {
  return {
    ...getTestFormValues(source),
    score: source.score?.toString() ?? "",
    takenOn: source.takenOn,
    note: source.note ?? "",
  };
}

/**
 * A new score starts with the test of `testKey`, or else the last taken one. An exam that awaits
 * its score comes before the last taken test, and also supplies the date.
 */
export function getNewScoreFormValues(
  tables: Tables,
  today: LocalDate,
  testKey?: string,
): ScoreFormValues {
  const exam = selectExamCountdown(tables, today);
  if (exam && exam.remainingDays <= 0 && (!testKey || testKey === exam.testKey)) {
    return getScoreFormValues({ ...exam.target, takenOn: exam.target.examDate });
  }
  const test = selectSeriesOrLatest(tables, testKey)?.test ?? exam?.target;
  return getScoreFormValues({ ...test, takenOn: today });
}
