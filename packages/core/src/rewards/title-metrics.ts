import { selectStudiedMaterials } from "../materials";
import { selectBestStreak, selectStudyGapCount } from "../progress";
import { listLiveRecords, memoize, sumBy } from "../records";
import type { Partition, ReviewTask, Tables } from "../records";
import { selectPersonalBestCount } from "../scores";
import { selectStudyTotals } from "../sessions";
import type { TitleMetric } from "./title-catalog";

export function selectTitleMetric(tables: Tables, metric: TitleMetric): number {
  switch (metric) {
    case "sessionCount":
    case "totalMinutes":
    case "recordedDayCount":
      return selectStudyTotals(tables)[metric];
    case "bestStreak":
      return selectBestStreak(tables)?.dayCount ?? 0;
    case "completedReviewCount":
      return sumBy(Object.values(tables.reviewTask), countDoneTasks);
    case "studiedMaterialTypeCount":
      return new Set(selectStudiedMaterials(tables).map(({ type }) => type)).size;
    case "scoreCount":
      return listLiveRecords(tables.scoreRecord).length;
    case "personalBestCount":
      return selectPersonalBestCount(tables);
    case "studyGapCount":
      return selectStudyGapCount(tables);
  }
}

const countDoneTasks = memoize(
  (partition: Partition<ReviewTask>): number =>
    partition.filter((task) => task.status === "done").length,
);
