/** What a learner does on one device. Each edit goes through the app's real actions. */
import * as actions from "@fukuro/core/actions";
import type { Action, ActionContext, ActionOutcome } from "@fukuro/core/actions";
import { addDays, type LocalDate } from "@fukuro/core/dates";
import { listLiveRecords, type StudySession, type Tables } from "@fukuro/core/records";
import { getReviewState } from "@fukuro/core/reviews";
import type { SessionInput } from "@fukuro/core/sessions";

import type { Random } from "../../dev/seed/random";

/** The server rejects a NUL character, and with it the material's sessions and tasks. */
const INVALID_NAME = "Invalid\0name";
const NO_CHANGES: ActionOutcome = { changes: [], result: undefined };

type RandomEdit = Action<Random, unknown>;

const logSession: RandomEdit = (tables, random, context) => {
  const name = random.drawBoolean(0.15) ? INVALID_NAME : "Word Book";
  const existingMaterials = listLiveRecords(tables.material).map(({ id }) => ({ id }));
  const material = random.drawItem([{ name, type: "textbook" } as const, ...existingMaterials]);
  return actions.saveSession(tables, { ...drawSessionFields(random, context), material }, context);
};

/** Returns the edit that gives `session` new values. */
export function createSessionEdit({ id, materialId }: StudySession): RandomEdit {
  return (tables, random, context) => {
    const input = { ...drawSessionFields(random, context), id, material: { id: materialId } };
    return actions.saveSession(tables, input, context);
  };
}

const editSession: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listLiveRecords(tables.studySession), (session) =>
    createSessionEdit(session)(tables, random, context),
  );

const deleteSession: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listLiveRecords(tables.studySession), ({ id }) =>
    actions.deleteSession(tables, { id }, context),
  );

const renameMaterial: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listLiveRecords(tables.material), ({ id }) =>
    actions.saveMaterial(tables, { id, name: random.drawUuid(), type: "app" }, context),
  );

// The server never gets an invalid tombstone, so deleting an invalid material would fail the
// comparison of the copies without any loss.
const deleteMaterial: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listLiveRecords(tables.material), ({ id, name }) =>
    name === INVALID_NAME ? NO_CHANGES : actions.deleteMaterial(tables, { id }, context),
  );

const completeReview: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listDueTaskIds(tables, context.today), (taskId) =>
    actions.completeReview(tables, { taskId }, context),
  );

const skipReview: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listDueTaskIds(tables, context.today), (taskId) =>
    actions.skipReviews(tables, { taskIds: [taskId] }, context),
  );

const saveScore: RandomEdit = (tables, random, context) => {
  const { id } = random.drawItem([
    { id: context.generateId() },
    ...listLiveRecords(tables.scoreRecord),
  ]);
  const test = { testType: "TOEIC L&R", scoreScale: null, customName: null } as const;
  const score = 400 + 5 * random.drawInteger(100);
  return actions.saveScore(
    tables,
    { ...test, id, score, takenOn: context.today, note: "" },
    context,
  );
};

const deleteScore: RandomEdit = (tables, random, context) =>
  editAnyRecord(random, listLiveRecords(tables.scoreRecord), ({ id }) =>
    actions.deleteScore(tables, { id }, context),
  );

const buyAvatar: RandomEdit = (tables, random, context) => {
  const avatarId = random.drawItem(["chick", "cat", "shiba"] as const);
  return actions.buyAvatar(tables, { avatarId }, context);
};

// The goal is never the default of 30, because saving the default after a reinstall is no edit.
const setDailyGoal: RandomEdit = (tables, random, context) =>
  actions.setDailyGoal(tables, { dailyGoalMinutes: 35 + random.drawInteger(100) }, context);

const setReminderTime: RandomEdit = (tables, random, context) =>
  actions.updatePreferences(tables, { reminderTime: `19:${10 + random.drawInteger(50)}` }, context);

/** An edit that is listed more than once is drawn more often. */
const EDITS = [
  ...[logSession, logSession, logSession, logSession, editSession, editSession, deleteSession],
  ...[completeReview, completeReview, completeReview, skipReview, buyAvatar, buyAvatar],
  ...[renameMaterial, deleteMaterial, saveScore, deleteScore, setDailyGoal, setReminderTime],
];

export const makeRandomEdit: RandomEdit = (tables, random, context) =>
  random.drawItem(EDITS)(tables, random, context);

/** Renames each material that the server rejected, which queues it again. */
export const correctInvalidMaterials: Action<void> = (tables, _input, context) => {
  const changes = listLiveRecords(tables.material)
    .filter(({ name }) => name === INVALID_NAME)
    .flatMap(
      ({ id, type }) =>
        actions.saveMaterial(tables, { id, type, name: "Corrected" }, context).changes,
    );
  return { changes, result: undefined };
};

function editAnyRecord<Item>(
  random: Random,
  items: readonly Item[],
  editRecord: (item: Item) => ActionOutcome<unknown>,
): ActionOutcome<unknown> {
  return items.length === 0 ? NO_CHANGES : editRecord(random.drawItem(items));
}

function drawSessionFields(
  random: Random,
  { today }: ActionContext,
): Omit<SessionInput, "material"> {
  return {
    studyDate: addDays(today, -random.drawInteger(4)),
    minutes: 1 + random.drawInteger(600),
    note: random.drawUuid(),
    scheduleReviews: random.drawBoolean(0.8),
  };
}

function listDueTaskIds(tables: Tables, today: LocalDate): string[] {
  return listLiveRecords(tables.reviewTask)
    .filter((task) => getReviewState(task, today) === "due")
    .map(({ id }) => id);
}
