import { completeReview, saveSession } from "@fukuro/core/actions";
import { countDaysBetween, type LocalDate } from "@fukuro/core/dates";
import { applyChanges, type RecordChange, type Tables } from "@fukuro/core/records";
import { getReviewSchedule, getReviewTaskId } from "@fukuro/core/reviews";
import { MAX_SESSION_NOTE_LENGTH } from "@fukuro/core/sessions";

import type { MaterialTemplate } from "./content";
import { listFixedSessions } from "./fixed-sessions";
import type { SeedContext } from "./seed-context";
import type { StudyDay } from "./study-days";

export interface SeedMaterial extends MaterialTemplate {
  readonly id: string;
}

/** The changes of one action, and the date on which it ran. */
export interface DatedCommit {
  readonly date: LocalDate;
  readonly changes: readonly RecordChange[];
}

const REVIEW_COMPLETION_PROBABILITY = 0.9;
const ARCHIVED_MATERIAL_LOG_FRACTION = 0.15;

/** Of the reviews that are due today, these stages of each day's first session stay pending. */
const STAGES_PENDING_TODAY = [1, 2, 3];

export function createStudyCommits(
  baseTables: Tables,
  days: readonly StudyDay[],
  materials: readonly SeedMaterial[],
  context: SeedContext,
): DatedCommit[] {
  const earlyPool = materials.flatMap((material) =>
    Array<SeedMaterial>(material.weight).fill(material),
  );
  const latePool = earlyPool.filter(({ isArchived }) => !isArchived);
  const earlyDayCount = Math.floor(days.length * ARCHIVED_MATERIAL_LOG_FRACTION);
  return days.flatMap((day, index) =>
    createDayCommits(baseTables, day, index < earlyDayCount ? earlyPool : latePool, context),
  );
}

/**
 * Saves one day's sessions and completes their reviews. These actions depend on no other day, so
 * they run on tables that hold only this one, which keeps seeding linear in the session count.
 */
function createDayCommits(
  baseTables: Tables,
  { date, sessionCount }: StudyDay,
  materialPool: readonly SeedMaterial[],
  { today, random, getText, getActionContext }: SeedContext,
): DatedCommit[] {
  const commits: DatedCommit[] = [];
  const reviews = getReviewSchedule(date).filter(({ dueDate }) => dueDate <= today);
  const fixedSessions = listFixedSessions(countDaysBetween(date, today));
  let tables = baseTables;
  let unusedMaterials = materialPool;
  for (let index = 0; index < sessionCount; index += 1) {
    const fixedSession = fixedSessions[index];
    const material =
      unusedMaterials.find(({ name }) => name.en === fixedSession?.materialName) ??
      random.drawItem(unusedMaterials);
    unusedMaterials = unusedMaterials.filter((other) => other !== material);
    const input = {
      material: { id: material.id },
      studyDate: date,
      minutes: fixedSession?.minutes ?? random.drawItem(material.minuteOptions),
      note: getText(fixedSession?.note ?? random.drawItem(material.notes), MAX_SESSION_NOTE_LENGTH),
      scheduleReviews: true,
    };
    const { changes, result } = saveSession(tables, input, getActionContext(date, index));
    tables = applyChanges(tables, changes);
    commits.push({ date, changes });

    for (const { stage, dueDate } of reviews) {
      const staysPending =
        dueDate === today
          ? index === 0 && STAGES_PENDING_TODAY.includes(stage)
          : !random.drawBoolean(REVIEW_COMPLETION_PROBABILITY);
      if (staysPending) continue;
      const taskId = getReviewTaskId(result.session.id, stage);
      const outcome = completeReview(tables, { taskId }, getActionContext(dueDate));
      commits.push({ date: dueDate, changes: outcome.changes });
    }
  }
  return commits;
}
