import { z } from "zod";

import { reportIssue, validateName, type ValidationCode } from "../input";
import {
  getScoreRange,
  isScoreInRange,
  SCORE_SCALES,
  TEST_TYPES,
  type TestIdentity,
} from "./catalog";

/**
 * The fields that choose a test, in the score form and the exam target form. `scoreScale` and
 * `customName` keep their values while another test type is chosen, and are then ignored.
 */
export const testFieldsSchema = z
  .object({
    testType: z.enum(TEST_TYPES),
    scoreScale: z.enum(SCORE_SCALES),
    customName: z.string().trim(),
  })
  .superRefine(({ testType, customName }, context) => {
    if (testType === "other") reportIssue(context, validateName(customName), "customName");
  });

export type TestFormValues = z.input<typeof testFieldsSchema>;

export function validateScore(test: TestFormValues, score: number): ValidationCode | null {
  return isScoreInRange(score, getScoreRange(test)) ? null : "scoreInvalid";
}

export function toTestIdentity({ testType, scoreScale, customName }: TestFormValues): TestIdentity {
  return {
    testType,
    scoreScale: testType === "TOEFL iBT" ? scoreScale : null,
    customName: testType === "other" ? customName : null,
  };
}

export function getTestFormValues(test: Partial<TestIdentity>): TestFormValues {
  return {
    testType: test.testType ?? "TOEIC L&R",
    scoreScale: test.scoreScale ?? "band",
    customName: test.customName ?? "",
  };
}
