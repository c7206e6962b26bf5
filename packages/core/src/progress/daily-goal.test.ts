import { buildStudyLog } from "../tests";
import { selectDailyGoalProgress } from "./daily-goal";

describe("selectDailyGoalProgress", () => {
  it.each([
    { minutes: 15, remainingMinutes: 15, ratio: 0.5, percent: 50, isReached: false },
    { minutes: 30, remainingMinutes: 0, ratio: 1, percent: 100, isReached: true },
    { minutes: 45, remainingMinutes: 0, ratio: 1, percent: 150, isReached: true },
  ])("compares today's $minutes minutes with a goal of 30", (expected) => {
    const tables = buildStudyLog({ "2027-01-08": 60, "2027-01-09": expected.minutes });

    expect(selectDailyGoalProgress(tables, "2027-01-09")).toEqual({ ...expected, goalMinutes: 30 });
  });
});
