import limitCases from "@fukuro/api-spec/limit-cases.json";

import { buildSession, getFormErrors } from "../tests";
import { createSessionFormSchema, getSessionFormValues, NEW_MATERIAL_ID } from "./session-form";

const schema = createSessionFormSchema({ today: "2027-01-09" });
const values = getSessionFormValues(buildSession({ materialId: "book", studyDate: "2027-01-09" }));

describe("the session form", () => {
  it("converts typed text to a session's input", () => {
    expect(schema.parse({ ...values, minutes: "３０", note: " Unit ３\n" })).toEqual({
      material: { id: "book" },
      studyDate: "2027-01-09",
      minutes: 30,
      note: "Unit ３",
      scheduleReviews: true,
    });
  });

  it("returns the name and type of a new material", () => {
    const newMaterial = {
      materialId: NEW_MATERIAL_ID,
      newMaterialName: " Shadowing ",
      newMaterialType: "app",
    };

    const { material } = schema.parse({ ...values, ...newMaterial });

    expect(material).toEqual({ name: "Shadowing", type: "app" });
  });

  it("ignores the new material's name while an existing material is chosen", () => {
    expect(getFormErrors(schema, { ...values, newMaterialName: "a".repeat(41) })).toEqual({});
  });

  it("requires a material and minutes in a new form", () => {
    const errors = getFormErrors(schema, getSessionFormValues({ studyDate: "2027-01-09" }));

    expect(errors).toEqual({ materialId: "materialRequired", minutes: "minutesInvalid" });
  });

  it("reports every invalid field at once", () => {
    const errors = getFormErrors(schema, {
      ...values,
      materialId: NEW_MATERIAL_ID,
      studyDate: "2027-01-10",
      minutes: "0",
      note: "a".repeat(501),
    });

    expect(errors).toEqual({
      newMaterialName: "nameRequired",
      studyDate: "dateInFuture",
      minutes: "minutesInvalid",
      note: "sessionNoteTooLong",
    });
  });

  it.each(limitCases.minutes)("finds $value minutes valid: $valid", ({ value, valid }) => {
    expect(schema.safeParse({ ...values, minutes: String(value) }).success).toBe(valid);
  });

  it.each(limitCases.sessionNote)(
    "finds a note of $count × $character valid: $valid",
    ({ character, count, valid }) => {
      expect(schema.safeParse({ ...values, note: character.repeat(count) }).success).toBe(valid);
    },
  );

  it.each(["", "2026-02-30", "1899-12-31"])("refuses the date %j", (studyDate) => {
    expect(getFormErrors(schema, { ...values, studyDate })).toEqual({ studyDate: "dateInvalid" });
  });
});

describe("editing a session dated tomorrow, after a flight east over the date line", () => {
  const editSchema = createSessionFormSchema({ today: "2027-01-09", originalDate: "2027-01-10" });

  it("keeps its date", () => {
    const input = editSchema.parse({ ...values, studyDate: "2027-01-10", note: "Edited" });

    expect(input).toMatchObject({ studyDate: "2027-01-10", note: "Edited" });
  });

  it("refuses another future date", () => {
    const errors = getFormErrors(editSchema, { ...values, studyDate: "2027-01-11" });

    expect(errors).toEqual({ studyDate: "dateInFuture" });
  });
});
