import { getTrailingRange, type LocalDate } from "../dates";
import { selectMaterialsById } from "../materials";
import {
  compareMaterials,
  compareSessionsByRecency,
  findLiveRecord,
  isLive,
  memoize,
} from "../records";
import type { Material, Partition, ReviewTask, StudySession, Table, Tables } from "../records";
import {
  getReviewState,
  getReviewTaskId,
  REVIEW_INTERVAL_DAYS,
  REVIEW_WINDOW_DAYS,
  type ReviewState,
} from "./schedule";

export interface Review {
  readonly task: ReviewTask;
  readonly session: StudySession;
  readonly material: Material;
}

export interface DueReviews {
  /** Ordered by material, like `overdue`. */
  readonly dueToday: readonly Review[];
  readonly overdue: readonly Review[];
  /** The first date after today with a pending review. */
  readonly nextReviewDate: LocalDate | null;
}

export interface SessionReview {
  readonly task: ReviewTask;
  readonly state: ReviewState;
}

export function selectDueReviews(tables: Tables, today: LocalDate): DueReviews {
  const { startDate } = getTrailingRange(today, REVIEW_WINDOW_DAYS);
  return groupPendingReviews(selectReviewsFromDate(tables, startDate), today);
}

/** The reviews of live sessions that are dated `startDate` or later, in any status and order. */
export function selectReviewsFromDate(tables: Tables, startDate: LocalDate): readonly Review[] {
  return joinReviews(
    tables.reviewTask,
    tables.studySession,
    selectMaterialsById(tables),
    startDate,
  );
}

/** A session's tasks in stage order. */
export function selectSessionReviews(
  tables: Tables,
  sessionId: string,
  today: LocalDate,
): readonly SessionReview[] {
  return listSessionReviews(tables.reviewTask, sessionId, today);
}

const filterTasksFromDate = memoize(
  (partition: Partition<ReviewTask>, startDate: LocalDate): ReviewTask[] =>
    partition.filter((task) => task.dueDate >= startDate && isLive(task)),
);

/** An unchanged review keeps its identity, so its row does not render again. */
const createReview = memoize(
  (task: ReviewTask, session: StudySession, material: Material): Review => ({
    task,
    session,
    material,
  }),
);

const joinReviews = memoize(
  (
    tasks: Table<ReviewTask>,
    sessions: Table<StudySession>,
    materialsById: ReadonlyMap<string, Material>,
    startDate: LocalDate,
  ): Review[] =>
    Object.entries(tasks).flatMap(([partitionKey, partition]) =>
      joinPartition(
        filterTasksFromDate(partition, startDate),
        sessions[partitionKey],
        materialsById,
      ),
    ),
);

/** A task has the partition key of its session, so a save joins only one partition again. */
const joinPartition = memoize(
  (
    tasks: readonly ReviewTask[],
    sessions: Partition<StudySession> | undefined,
    materialsById: ReadonlyMap<string, Material>,
  ): Review[] =>
    tasks.flatMap((task) => {
      const session = sessions?.find(({ id }) => id === task.sessionId);
      if (!session || !isLive(session)) return [];
      const material = materialsById.get(session.materialId);
      return material ? createReview(task, session, material) : [];
    }),
);

const groupPendingReviews = memoize(
  (unexpiredReviews: readonly Review[], today: LocalDate): DueReviews => {
    const pending = unexpiredReviews.filter(({ task }) => task.status === "pending");
    const upcomingDates = pending.map(({ task }) => task.dueDate).filter((date) => date > today);
    return {
      dueToday: pending.filter(({ task }) => task.dueDate === today).sort(compareReviews),
      overdue: pending.filter(({ task }) => task.dueDate < today).sort(compareReviews),
      nextReviewDate: upcomingDates.sort()[0] ?? null,
    };
  },
);

const listSessionReviews = memoize(
  (tasks: Table<ReviewTask>, sessionId: string, today: LocalDate): SessionReview[] =>
    REVIEW_INTERVAL_DAYS.flatMap((_, index) => {
      const taskId = getReviewTaskId(sessionId, index + 1);
      const task = findLiveRecord({ reviewTask: tasks }, "reviewTask", taskId);
      return task ? { task, state: getReviewState(task, today) } : [];
    }),
);

function compareReviews(left: Review, right: Review): number {
  return (
    compareMaterials(left.material, right.material) ||
    compareSessionsByRecency(left.session, right.session) ||
    left.task.stage - right.task.stage
  );
}
