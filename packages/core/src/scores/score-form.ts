import { z } from "zod";

import type { LocalDate } from "../dates";
import { createDateField, createNoteField, parseTypedNumber, reportIssue } from "../input";
import type { DateFieldOptions } from "../input";
import type { EntityData } from "../records";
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
      score: z.string().transform(parseTypedNumber),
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
