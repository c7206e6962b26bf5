import { selectActiveMaterials, selectMaterialSummaries } from "../materials";
import { selectDueReviews } from "../reviews";
import {
  buildMaterial,
  buildReviewLog,
  buildSession,
  buildTables,
  DELETED,
  MATERIAL_ID,
  runAction,
  TODAY,
} from "../tests";
import { deleteMaterial, saveMaterial, setMaterialArchived } from "./materials";

const id = MATERIAL_ID;

describe("saveMaterial", () => {
  it("creates an active material", () => {
    const { tables } = runAction(buildTables(), saveMaterial, { name: "Shadowing", type: "app" });

    expect(selectActiveMaterials(tables)).toMatchObject([{ name: "Shadowing", type: "app" }]);
  });

  it("changes only the name and type of an existing material", () => {
    const unchanged = { id, archived: true, createdAt: "2026-05-01T00:00:00.000Z" };
    const before = buildTables({ material: [buildMaterial(unchanged)] });

    const { result } = runAction(before, saveMaterial, { id, name: "Talks", type: "video" });

    expect(result).toMatchObject({ ...unchanged, name: "Talks", type: "video" });
  });

  it("archives a material along with its new name", () => {
    const before = buildTables({ material: [buildMaterial()] });

    const { result } = runAction(before, saveMaterial, {
      id,
      name: "Talks",
      type: "video",
      archived: true,
    });

    expect(result).toMatchObject({ name: "Talks", archived: true });
  });
});

describe("setMaterialArchived", () => {
  it("hides the material from pickers", () => {
    const before = buildTables({ material: [buildMaterial()] });

    const { tables } = runAction(before, setMaterialArchived, { id, archived: true });

    expect(selectActiveMaterials(tables)).toEqual([]);
  });

  it("keeps the material's reviews", () => {
    const before = buildReviewLog([{ dueDate: TODAY }]);

    const { tables } = runAction(before, setMaterialArchived, { id, archived: true });

    expect(selectDueReviews(tables, TODAY).dueToday).toHaveLength(1);
  });

  it("unarchives a material that another device deleted", () => {
    const before = buildTables({
      material: [buildMaterial(DELETED)],
      studySession: [buildSession()],
    });

    const { tables } = runAction(before, setMaterialArchived, { id, archived: false });

    expect(selectActiveMaterials(tables)).toMatchObject([{ id, deletedAt: null }]);
  });
});

describe("deleteMaterial", () => {
  it("refuses a material that has a session", () => {
    const before = buildTables({ material: [buildMaterial()], studySession: [buildSession()] });

    const outcome = runAction(before, deleteMaterial, { id });

    expect(outcome).toMatchObject({ changes: [], result: { status: "hasSessions" } });
  });

  it("deletes a material whose sessions are all deleted", () => {
    const before = buildTables({
      material: [buildMaterial()],
      studySession: [buildSession(DELETED)],
    });

    const { tables } = runAction(before, deleteMaterial, { id });

    expect(selectMaterialSummaries(tables)).toEqual([]);
  });
});
