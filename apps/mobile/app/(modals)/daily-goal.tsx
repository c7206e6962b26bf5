export { DailyGoalForm as default } from "~/components/goal/daily-goal-form";
