import { applyChanges } from "../records";
import {
  buildMaterial,
  buildReviewLog,
  buildReviewTask,
  buildSession,
  buildTables,
  DELETED,
} from "../tests";
import { selectDueReviews, selectSessionReviews } from "./selectors";

const NO_REVIEWS = { dueToday: [], overdue: [], nextReviewDate: null };

describe("selectDueReviews", () => {
  it("lists today's task with its session and material", () => {
    const tables = buildReviewLog([{ dueDate: "2027-01-09" }], { note: "Unit 3" });

    expect(selectDueReviews(tables, "2027-01-09").dueToday).toMatchObject([
      { task: { stage: 1 }, session: { note: "Unit 3" }, material: { name: "Word Book" } },
    ]);
  });

  it("returns the same review after a change to another session", () => {
    const before = buildReviewLog([{ dueDate: "2027-01-09" }]);
    const [review] = selectDueReviews(before, "2027-01-09").dueToday;

    const after = applyChanges(before, [
      { entity: "studySession", record: buildSession({ id: "other" }) },
    ]);

    expect(selectDueReviews(after, "2027-01-09").dueToday).toContain(review);
  });

  it("keeps a task overdue for six days", () => {
    const tables = buildReviewLog([
      { dueDate: "2027-01-02" },
      { dueDate: "2027-01-03" },
      { dueDate: "2027-01-09" },
    ]);

    const { overdue } = selectDueReviews(tables, "2027-01-09");

    expect(overdue).toMatchObject([{ task: { dueDate: "2027-01-03" } }]);
  });

  it("omits done, skipped and removed tasks", () => {
    const tables = buildReviewLog([{ status: "done" }, { status: "skipped" }, DELETED]);

    expect(selectDueReviews(tables, "2027-01-09")).toEqual(NO_REVIEWS);
  });

  it("omits the tasks of a deleted session", () => {
    const tables = buildReviewLog([{ dueDate: "2027-01-09" }, { dueDate: "2027-01-11" }], DELETED);

    expect(selectDueReviews(tables, "2027-01-09")).toEqual(NO_REVIEWS);
  });

  it("names the first later date with a pending review", () => {
    const tables = buildReviewLog([
      { dueDate: "2027-01-09" },
      { dueDate: "2027-01-22" },
      { dueDate: "2027-01-15" },
    ]);

    expect(selectDueReviews(tables, "2027-01-09").nextReviewDate).toBe("2027-01-15");
  });

  it("keeps the tasks of one material together", () => {
    const sessions = ["book", "app", "book"].map((materialId) => buildSession({ materialId }));
    const tables = buildTables({
      material: [buildMaterial({ id: "app" }), buildMaterial({ id: "book" })],
      studySession: sessions,
      reviewTask: sessions.map(({ id }) => buildReviewTask({ sessionId: id })),
    });

    const { dueToday } = selectDueReviews(tables, "2027-01-09");

    expect(dueToday.map(({ material }) => material.id)).toEqual(["app", "book", "book"]);
  });
});

describe("selectSessionReviews", () => {
  it("gives each task's state in stage order", () => {
    const tables = buildReviewLog(
      [
        { dueDate: "2026-12-20" },
        { status: "done" },
        { dueDate: "2027-01-08" },
        { dueDate: "2027-01-20" },
      ],
      { id: "s1" },
    );

    const states = selectSessionReviews(tables, "s1", "2027-01-09").map(({ state }) => state);

    expect(states).toEqual(["skipped", "done", "due", "upcoming"]);
  });
});
