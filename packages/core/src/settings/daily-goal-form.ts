import { z } from "zod";

import { createMinutesField, type NumberRange } from "../input";

export const DAILY_GOAL_RANGE: NumberRange = { min: 5, max: 600 };

export const dailyGoalFormSchema = z.object({
  dailyGoalMinutes: createMinutesField(DAILY_GOAL_RANGE, "dailyGoalInvalid"),
});

export type DailyGoalInput = z.output<typeof dailyGoalFormSchema>;
