import { buildMaterial, buildSession, buildTables, MATERIAL_ID } from "../tests";
import { getNewSessionFormValues } from "./new-session";
import { NEW_MATERIAL_ID } from "./session-form";

describe("a new session", () => {
  const tables = buildTables({
    material: [buildMaterial()],
    studySession: [buildSession({ minutes: 25, note: "Unit 4", scheduleReviews: false })],
  });

  it("starts with a new material and 30 minutes in a new account", () => {
    expect(getNewSessionFormValues(buildTables(), "2027-01-09", {})).toMatchObject({
      materialId: NEW_MATERIAL_ID,
      minutes: "30",
    });
  });

  it("repeats the last session's material and minutes, but not its note", () => {
    expect(getNewSessionFormValues(tables, "2027-01-09", {})).toMatchObject({
      materialId: MATERIAL_ID,
      minutes: "25",
      note: "",
    });
  });

  it("schedules reviews even if the last session had none", () => {
    expect(getNewSessionFormValues(tables, "2027-01-09", {}).scheduleReviews).toBe(true);
  });

  it("prefers the date and minutes of its parameters", () => {
    const params = { studyDate: "2027-01-04", minutes: "12" };

    expect(getNewSessionFormValues(tables, "2027-01-09", params)).toMatchObject(params);
  });

  it("ignores malformed parameters", () => {
    const params = { materialId: "unknown", studyDate: "2027-02-30", minutes: "ten" };

    expect(getNewSessionFormValues(tables, "2027-01-09", params)).toMatchObject({
      materialId: MATERIAL_ID,
      studyDate: "2027-01-09",
      minutes: "25",
    });
  });
});
