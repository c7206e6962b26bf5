import { listRecords } from "../records";
import { buildScore, buildTables, runAction } from "../tests";
import { deleteScore, saveScore } from "./scores";

const before = buildTables({
  scoreRecord: [buildScore({ id: "first", score: 550, note: "Private" })],
});
const input = {
  testType: "TOEIC L&R",
  scoreScale: null,
  customName: null,
  score: 620,
  takenOn: "2027-01-09",
  note: "",
} as const;

describe("saveScore", () => {
  it("adds a score without an id", () => {
    const { tables } = runAction(before, saveScore, input);

    expect(listRecords(tables.scoreRecord)).toMatchObject([{ score: 550 }, { score: 620 }]);
  });

  it("replaces the score with the given id", () => {
    const { tables } = runAction(before, saveScore, { ...input, id: "first" });

    expect(listRecords(tables.scoreRecord)).toMatchObject([{ id: "first", score: 620 }]);
  });
});

describe("deleteScore", () => {
  it("leaves a tombstone without the note", () => {
    const { tables } = runAction(before, deleteScore, { id: "first" });

    expect(listRecords(tables.scoreRecord)).toMatchObject([
      { note: "", deletedAt: "2027-01-09T03:00:00.000Z" },
    ]);
  });
});
