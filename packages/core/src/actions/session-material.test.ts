import { listLiveRecords } from "../records";
import { buildMaterial, buildSessionInput, buildTables, MATERIAL_ID, runAction } from "../tests";
import { saveSession } from "./sessions";

describe("a session whose new material has an existing name", () => {
  const input = buildSessionInput({ material: { name: "word book", type: "app" } });

  it("is added to the existing material", () => {
    const { result } = runAction(buildTables({ material: [buildMaterial()] }), saveSession, input);

    expect(result.session.materialId).toBe(MATERIAL_ID);
  });

  it("unarchives the existing material and keeps its name and type", () => {
    const initialTables = buildTables({ material: [buildMaterial({ archived: true })] });

    const { tables } = runAction(initialTables, saveSession, input);

    expect(listLiveRecords(tables.material)).toMatchObject([
      { name: "Word Book", type: "textbook", archived: false },
    ]);
  });
});
