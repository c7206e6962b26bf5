import { z } from "zod";

import type { LocalDate } from "../dates";
import { createDateField, parseTypedScore, reportIssue, type DateFieldOptions } from "../input";
import type { ExamTarget } from "../records";
import { getTestFormValues, testFieldsSchema, toTestIdentity, validateScore } from "./test-fields";
import type { TestFormValues } from "./test-fields";

export interface ExamTargetFormValues extends TestFormValues {
  /** Empty while no date is chosen. */
  examDate: LocalDate;
  targetScore: string;
}

export function createExamTargetFormSchema(
  dateOptions: DateFieldOptions,
): z.ZodType<ExamTarget, ExamTargetFormValues> {
  return testFieldsSchema
    .safeExtend({
      examDate: createDateField("future", dateOptions),
      targetScore: z.string().transform(parseTypedScore),
    })
    .superRefine((values, context) => {
      reportIssue(context, validateScore(values, values.targetScore), "targetScore");
    })
    .transform((values) => ({ ...values, ...toTestIdentity(values) }));
}

/** The form's initial values, from the target to edit or from whatever is known of a new one. */
export function getExamTargetFormValues(source: Partial<ExamTarget>): ExamTargetFormValues {
  return {
    ...getTestFormValues(source),
    examDate: source.examDate ?? "",
    targetScore: source.targetScore?.toString() ?? "",
  };
}
