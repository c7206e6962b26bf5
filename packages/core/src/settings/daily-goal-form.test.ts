import limitCases from "@fukuro/api-spec/limit-cases.json";

import { getFormErrors } from "../tests";
import { dailyGoalFormSchema } from "./daily-goal-form";

describe("the daily goal form", () => {
  it.each(limitCases.dailyGoalMinutes)("finds $value minutes valid: $valid", ({ value, valid }) => {
    const errors = getFormErrors(dailyGoalFormSchema, { dailyGoalMinutes: String(value) });

    expect(errors).toEqual(valid ? {} : { dailyGoalMinutes: "dailyGoalInvalid" });
  });
});
