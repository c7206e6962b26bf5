import { selectPreferences, selectProfile } from "../settings";
import { buildExamTarget, buildProfile, buildStudyLog, buildTables, runAction } from "../tests";
import { setDailyGoal, setExamTarget, updatePreferences } from "./settings";

describe("updatePreferences", () => {
  it("changes only the given fields", () => {
    const { tables } = runAction(buildTables(), updatePreferences, { reminderTime: "07:05" });

    expect(selectPreferences(tables)).toMatchObject({
      reminderTime: "07:05",
      timeZone: "Asia/Tokyo",
    });
  });

  it("moves no stored date when the time zone changes", () => {
    const before = buildStudyLog({ "2027-01-10": 30 });

    const { changes } = runAction(before, updatePreferences, { timeZone: "America/Vancouver" });

    expect(changes).toMatchObject([{ entity: "preferences" }]);
  });
});

describe("setDailyGoal", () => {
  it("writes only the profile", () => {
    const { changes } = runAction(buildTables(), setDailyGoal, { dailyGoalMinutes: 60 });

    expect(changes).toMatchObject([{ entity: "profile", record: { dailyGoalMinutes: 60 } }]);
  });
});

describe("setExamTarget", () => {
  const before = buildTables({ profile: [buildProfile({ examTarget: buildExamTarget() })] });

  it("replaces the target", () => {
    const { tables } = runAction(before, setExamTarget, buildExamTarget({ targetScore: 900 }));

    expect(selectProfile(tables).examTarget?.targetScore).toBe(900);
  });

  it("removes the target when given null", () => {
    const { tables } = runAction(before, setExamTarget, null);

    expect(selectProfile(tables).examTarget).toBeNull();
  });
});
