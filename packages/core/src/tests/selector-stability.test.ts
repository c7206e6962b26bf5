import { saveScore, saveSession, setExamTarget, updatePreferences } from "../actions";
import { selectActiveMaterials, selectMaterialSummary, selectRecentMaterials } from "../materials";
import {
  selectBestStreak,
  selectCurrentStreak,
  selectDailyGoalProgress,
  selectMonthHeatmap,
  selectReviewStats,
  selectStudyTrend,
  selectWeekHeatmap,
} from "../progress";
import type { Tables } from "../records";
import { selectDueReviews, selectSessionReviews } from "../reviews";
import { selectAvatars, selectCoinHistory, selectTitleProgress } from "../rewards";
import { selectExamCountdown, selectScoreSeries } from "../scores";
import { selectLogDay, selectLogDays, selectStudyTotals } from "../sessions";
import {
  buildExamTarget,
  buildMaterial,
  buildScore,
  buildSessionInput,
  buildTables,
  MATERIAL_ID,
  TODAY,
} from "./factories";
import { runAction } from "./run-action";

const SELECTORS: Record<string, (tables: Tables) => unknown> = {
  selectActiveMaterials,
  selectAvatars,
  selectBestStreak,
  selectCoinHistory,
  selectCurrentStreak: (tables) => selectCurrentStreak(tables, TODAY),
  selectDailyGoalProgress: (tables) => selectDailyGoalProgress(tables, TODAY),
  selectDueReviews: (tables) => selectDueReviews(tables, TODAY),
  selectExamCountdown: (tables) => selectExamCountdown(tables, TODAY),
  selectLogDay: (tables) => selectLogDay(tables, TODAY),
  selectLogDays: (tables) => selectLogDays(tables, MATERIAL_ID, "word"),
  selectMaterialSummary: (tables) => selectMaterialSummary(tables, MATERIAL_ID),
  selectMonthHeatmap: (tables) => selectMonthHeatmap(tables, "2027-01"),
  selectRecentMaterials,
  selectReviewStats: (tables) => selectReviewStats(tables, TODAY),
  selectScoreSeries,
  selectSessionReviews: (tables) => selectSessionReviews(tables, "s1", TODAY),
  selectStudyTotals,
  selectStudyTrend: (tables) => selectStudyTrend(tables, "week", TODAY, 1),
  selectTitleProgress,
  selectWeekHeatmap: (tables) => selectWeekHeatmap(tables, TODAY, 1),
};

function buildAccount() {
  let tables = buildTables({ material: [buildMaterial()] });
  tables = runAction(tables, saveSession, { ...buildSessionInput(), id: "s1" }).tables;
  tables = runAction(tables, saveScore, buildScore()).tables;
  return runAction(tables, setExamTarget, buildExamTarget()).tables;
}

// A subscribed component renders again whenever its selector returns a new object.
describe("after a change to a table that it does not read", () => {
  it.each(Object.entries(SELECTORS))("%s returns the same object", (_name, select) => {
    const before = buildAccount();
    const resultBefore = select(before);

    const { tables } = runAction(before, updatePreferences, { pushEnabled: false });

    expect(resultBefore).toEqual(expect.anything());
    expect(select(tables)).toBe(resultBefore);
  });
});
