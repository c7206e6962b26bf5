import { buildMaterial, buildSession, buildTables, DELETED } from "../tests";
import {
  selectActiveMaterials,
  selectMaterialSummaries,
  selectMaterialSummaryOrDefault,
  selectRecentMaterials,
  selectStudiedMaterials,
} from "./selectors";

describe("selectMaterialSummaries", () => {
  it("totals each material's live sessions, the most studied first", () => {
    const tables = buildTables({
      material: [buildMaterial({ id: "app" }), buildMaterial({ id: "book" })],
      studySession: [
        buildSession({ materialId: "book", minutes: 20 }),
        buildSession({ materialId: "book", minutes: 25 }),
        buildSession({ materialId: "app", minutes: 90, ...DELETED }),
      ],
    });

    expect(selectMaterialSummaries(tables)).toMatchObject([
      { material: { id: "book" }, totalMinutes: 45, sessionCount: 2 },
      { material: { id: "app" }, totalMinutes: 0, sessionCount: 0 },
    ]);
  });

  it("omits a deleted material", () => {
    expect(selectMaterialSummaries(buildTables({ material: [buildMaterial(DELETED)] }))).toEqual(
      [],
    );
  });

  it("shows a deleted material that has a live session as archived", () => {
    const tables = buildTables({
      material: [buildMaterial(DELETED)],
      studySession: [buildSession()],
    });

    expect(selectMaterialSummaries(tables)).toMatchObject([{ material: { archived: true } }]);
  });
});

describe("the selectable materials", () => {
  const tables = buildTables({
    material: [
      buildMaterial({ id: "unused" }),
      buildMaterial({ id: "earlier" }),
      buildMaterial({ id: "later" }),
      buildMaterial({ id: "archived", archived: true }),
    ],
    studySession: [
      buildSession({ materialId: "earlier", studyDate: "2027-01-05", minutes: 600 }),
      buildSession({ materialId: "later", studyDate: "2027-01-08" }),
      buildSession({ materialId: "archived", studyDate: "2027-01-09" }),
    ],
  });

  it("are the active ones in a picker, the last studied first", () => {
    expect(selectActiveMaterials(tables).map(({ id }) => id)).toEqual([
      "later",
      "earlier",
      "unused",
    ]);
  });

  it("are the studied active ones among the recent materials", () => {
    const ids = selectRecentMaterials(tables).map(({ material }) => material.id);

    expect(ids).toEqual(["later", "earlier"]);
  });

  it.each([
    ["unused", "unused"],
    ["unknown", "later"],
    [null, "later"],
  ])("resolve the id %s to the material %s", (id, expectedId) => {
    expect(selectMaterialSummaryOrDefault(tables, id)?.material.id).toBe(expectedId);
  });
});

describe("selectStudiedMaterials", () => {
  it("omits a material without a session", () => {
    expect(selectStudiedMaterials(buildTables({ material: [buildMaterial()] }))).toEqual([]);
  });

  it("lists an archived material after a less studied active one", () => {
    const tables = buildTables({
      material: [
        buildMaterial({ id: "archived", archived: true }),
        buildMaterial({ id: "active" }),
      ],
      studySession: [
        buildSession({ materialId: "archived", minutes: 600 }),
        buildSession({ materialId: "active", minutes: 5 }),
      ],
    });

    expect(selectStudiedMaterials(tables)).toMatchObject([{ id: "active" }, { id: "archived" }]);
  });
});

describe("selectRecentMaterials", () => {
  it("keeps the six last studied materials", () => {
    const ids = ["1", "2", "3", "4", "5", "6", "7"];
    const tables = buildTables({
      material: ids.map((id) => buildMaterial({ id })),
      studySession: ids.map((id) => buildSession({ materialId: id, studyDate: `2027-01-0${id}` })),
    });

    const recentIds = selectRecentMaterials(tables).map(({ material }) => material.id);

    expect(recentIds).toEqual(["7", "6", "5", "4", "3", "2"]);
  });
});

describe("a recent material's last session", () => {
  it("is the last saved one of the latest study date", () => {
    const tables = buildTables({
      material: [buildMaterial()],
      studySession: [
        buildSession({
          minutes: 10,
          studyDate: "2027-01-08",
          createdAt: "2027-01-08T01:00:00.000Z",
        }),
        buildSession({
          minutes: 20,
          studyDate: "2027-01-08",
          createdAt: "2027-01-08T02:00:00.000Z",
        }),
        buildSession({
          minutes: 30,
          studyDate: "2027-01-02",
          createdAt: "2027-01-09T01:00:00.000Z",
        }),
      ],
    });

    expect(selectRecentMaterials(tables)).toMatchObject([{ lastSession: { minutes: 20 } }]);
  });
});
