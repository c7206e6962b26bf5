import { listLiveRecords, listRecords, type Tables } from "../records";
import type { SessionInput } from "../sessions";
import { buildMaterial, buildReviewLog, buildSessionInput, buildTables, runAction } from "../tests";
import { deleteSession, saveSession } from "./sessions";

const emptyLog = buildTables({ material: [buildMaterial()] });
const partlyReviewedLog = buildReviewLog(
  [
    { dueDate: "2027-01-02", status: "done" },
    { dueDate: "2027-01-04", status: "skipped" },
    { dueDate: "2027-01-08" },
    { dueDate: "2027-01-15" },
    { dueDate: "2027-01-31" },
  ],
  { id: "s1", studyDate: "2027-01-01" },
);

function runSave(tables: Tables, fields: Partial<SessionInput> = {}) {
  const input = { ...buildSessionInput({ studyDate: "2027-01-01", ...fields }), id: "s1" };
  return runAction(tables, saveSession, input).tables;
}

function formatTasks(tables: Tables) {
  return listLiveRecords(tables.reviewTask).map(
    (task) => `${task.id} ${task.dueDate} ${task.status}`,
  );
}

describe("a new session", () => {
  it("has tasks due after 1, 3, 7, 14 and 30 days", () => {
    expect(formatTasks(runSave(emptyLog))).toEqual([
      "s1:1 2027-01-02 pending",
      "s1:2 2027-01-04 pending",
      "s1:3 2027-01-08 pending",
      "s1:4 2027-01-15 pending",
      "s1:5 2027-01-31 pending",
    ]);
  });

  it("has no task records with reviews off", () => {
    expect(listRecords(runSave(emptyLog, { scheduleReviews: false }).reviewTask)).toEqual([]);
  });
});

describe("saving a partly reviewed session", () => {
  it("with a new date moves the pending and skipped tasks, but not the done one", () => {
    expect(formatTasks(runSave(partlyReviewedLog, { studyDate: "2027-01-05" }))).toEqual([
      "s1:1 2027-01-02 done",
      "s1:2 2027-01-08 pending",
      "s1:3 2027-01-12 pending",
      "s1:4 2027-01-19 pending",
      "s1:5 2027-02-04 pending",
    ]);
  });

  it("with the same date keeps a skipped task skipped", () => {
    const tables = runSave(partlyReviewedLog, { note: "Edited" });

    expect(formatTasks(tables)).toContain("s1:2 2027-01-04 skipped");
  });

  it("with reviews off removes only the pending tasks", () => {
    const tables = runSave(partlyReviewedLog, { scheduleReviews: false });

    expect(formatTasks(tables)).toEqual(["s1:1 2027-01-02 done", "s1:2 2027-01-04 skipped"]);
  });

  it("with reviews on again brings the pending tasks back", () => {
    const withoutReviews = runSave(partlyReviewedLog, { scheduleReviews: false });

    const tables = runSave(withoutReviews, { scheduleReviews: true });

    expect(formatTasks(tables)).toEqual(formatTasks(partlyReviewedLog));
  });
});

describe("editing a session that was last saved by a device with a faster clock", () => {
  it.each([true, false])(
    "gives all five tasks its updatedAt when scheduleReviews is %s",
    (scheduleReviews) => {
      const before = buildReviewLog([], { id: "s1", updatedAt: "2027-02-01T00:00:00.000Z" });

      const tasks = listRecords(runSave(before, { scheduleReviews }).reviewTask);

      expect(tasks.map((task) => task.updatedAt)).toEqual(
        Array(5).fill("2027-02-01T00:00:00.001Z"),
      );
    },
  );
});

describe("deleting a session", () => {
  it("removes only its pending tasks", () => {
    const { tables } = runAction(partlyReviewedLog, deleteSession, { id: "s1" });

    expect(formatTasks(tables)).toEqual(["s1:1 2027-01-02 done", "s1:2 2027-01-04 skipped"]);
  });
});
