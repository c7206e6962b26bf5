import { getLocalDate } from "@fukuro/core/dates";
import { countCodePoints } from "@fukuro/core/input";
import { selectCurrentStreak } from "@fukuro/core/progress";
import { listRecords, sumBy } from "@fukuro/core/records";
import { selectDueReviews } from "@fukuro/core/reviews";
import {
  listUnlockableTitleIds,
  selectEquippedAvatarId,
  selectEquippedTitleId,
} from "@fukuro/core/rewards";
import { selectExamCountdown, selectScoreSeries } from "@fukuro/core/scores";

import { createSeedData } from "./seed-data";

const TODAY = "2027-01-21";
const OPTIONS = {
  seed: 1,
  sessionCount: 100,
  today: TODAY,
  timeZone: "Asia/Tokyo",
  language: "en",
} as const;

describe("the seed data", () => {
  const tables = createSeedData(OPTIONS);

  it("is the same for the same seed", () => {
    expect(createSeedData(OPTIONS)).toEqual(tables);
  });

  it("differs for another seed", () => {
    expect(createSeedData({ ...OPTIONS, seed: 2 }).studySession).not.toEqual(tables.studySession);
  });

  it("has reviews of three materials due today", () => {
    const names = selectDueReviews(tables, TODAY).dueToday.map(({ material }) => material.name);

    expect(names).toEqual(["Science talks", "Online lesson", "Grammar Drills"]);
  });

  it("has a current streak of 14 days", () => {
    expect(selectCurrentStreak(tables, TODAY)?.dayCount).toBe(14);
  });

  it("has scores of three tests", () => {
    const testTypes = selectScoreSeries(tables).map(({ test }) => test.testType);

    expect(testTypes).toEqual(["TOEIC L&R", "IELTS", "EIKEN"]);
  });

  it("has an exam ahead", () => {
    expect(selectExamCountdown(tables, TODAY)).toMatchObject({
      remainingDays: 52,
      remainingPoints: 85,
    });
  });

  it("has an avatar and a title equipped", () => {
    expect(selectEquippedAvatarId(tables)).toBe("shiba");
    expect(selectEquippedTitleId(tables)).toBe("steady-learner");
  });

  it("owns every title that it qualifies for", () => {
    expect(listUnlockableTitleIds(tables)).toEqual([]);
  });

  it("spends no more coins than it earns", () => {
    expect(sumBy(listRecords(tables.coinEntry), ({ amount }) => amount)).toBeGreaterThanOrEqual(0);
  });
});

describe("the seed options", () => {
  it.each([0, 1, 1000])("give exactly %i sessions", (sessionCount) => {
    const { studySession } = createSeedData({ ...OPTIONS, sessionCount });

    expect(listRecords(studySession)).toHaveLength(sessionCount);
  });

  it.each(["Pacific/Kiritimati", "America/Los_Angeles"])(
    "save each session on its study date in %s",
    (timeZone) => {
      const sessions = listRecords(createSeedData({ ...OPTIONS, timeZone }).studySession);

      const savedDates = sessions.map(({ createdAt }) =>
        getLocalDate(Date.parse(createdAt), timeZone),
      );
      expect(savedDates).toEqual(sessions.map(({ studyDate }) => studyDate));
    },
  );

  it("name the materials in Japanese", () => {
    const { material } = createSeedData({ ...OPTIONS, language: "ja" });

    expect(listRecords(material)[0]?.name).toBe("TOEIC単語帳");
  });

  it.each(["en", "ja"] as const)("fill names and notes to their limits in %s", (language) => {
    const tables = createSeedData({ ...OPTIONS, language, hasLongestText: true });

    const names = listRecords(tables.material).map(({ name }) => name);
    const notes = listRecords(tables.studySession).map(({ note }) => note);
    expect(new Set(names.map(countCodePoints))).toEqual(new Set([40]));
    expect(new Set(notes.map(countCodePoints))).toEqual(new Set([500]));
  });
});
