import {
  buildMaterial,
  buildReviewTask,
  buildScore,
  buildSession,
  buildTables,
  DELETED,
} from "../tests";
import { selectTitleMetric } from "./title-metrics";

const tables = buildTables({
  material: [
    buildMaterial({ type: "textbook" }),
    buildMaterial({ id: "grammar", type: "textbook" }),
    buildMaterial({ id: "talks", type: "video" }),
    buildMaterial({ id: "unused", type: "school" }),
  ],
  studySession: [
    buildSession({ studyDate: "2026-12-01", minutes: 10 }),
    buildSession({ studyDate: "2027-01-08", minutes: 20 }),
    buildSession({ studyDate: "2027-01-09", minutes: 30, materialId: "grammar" }),
    buildSession({ studyDate: "2027-01-09", minutes: 40, materialId: "talks" }),
  ],
  reviewTask: [buildReviewTask({ status: "done" }), buildReviewTask({ status: "skipped" })],
  scoreRecord: [
    buildScore({ score: 550, takenOn: "2026-03-15" }),
    buildScore({ score: 620, takenOn: "2026-06-21" }),
    buildScore({ score: 990, ...DELETED }),
  ],
});

describe("selectTitleMetric", () => {
  it.each([
    ["sessionCount", 4],
    ["totalMinutes", 100],
    ["recordedDayCount", 3],
    ["bestStreak", 2],
    ["completedReviewCount", 1],
    ["studiedMaterialTypeCount", 2],
    ["scoreCount", 2],
    ["personalBestCount", 1],
    ["studyGapCount", 1],
  ] as const)("measures %s", (metric, expected) => {
    expect(selectTitleMetric(tables, metric)).toBe(expected);
  });
});
