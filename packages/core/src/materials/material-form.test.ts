import limitCases from "@fukuro/api-spec/limit-cases.json";

import { buildMaterial, buildTables, DELETED, getFormErrors } from "../tests";
import { createMaterialFormSchema } from "./material-form";

const materialFormSchema = createMaterialFormSchema(buildTables());

describe("the material form", () => {
  it.each(limitCases.materialName)(
    "finds a name of $count × $character valid: $valid",
    ({ character, count, valid }) => {
      const values = { name: character.repeat(count), type: "app" };

      expect(materialFormSchema.safeParse(values).success).toBe(valid);
    },
  );

  it("keeps a name as typed, apart from trimming", () => {
    const { name } = materialFormSchema.parse({ name: "\u3000ＴＯＥＩＣ L&R ", type: "app" });

    expect(name).toBe("ＴＯＥＩＣ L&R");
  });

  it.each([
    [" \u3000", "nameRequired"],
    ["\u200b", "nameRequired"],
    ["a".repeat(41), "nameTooLong"],
    ["a\0b", "unsupportedCharacter"],
    ["owl \ud83e", "unsupportedCharacter"],
  ])("refuses %j with %s", (name, expected) => {
    expect(getFormErrors(materialFormSchema, { name, type: "app" })).toEqual({ name: expected });
  });
});

describe("the name of an existing material", () => {
  function getNameError(name, { existing = {}, originalName = "" } = {}) {
    const tables = buildTables({ material: [buildMaterial({ name: "Word Book", ...existing })] });
    return getFormErrors(createMaterialFormSchema(tables, originalName), { name, type: "app" })
      .name;
  }

  it.each(["Word Book", "word  book", "ＷｏｒｄＢｏｏｋ"])(
    "is refused when typed as %j",
    (name) => {
      expect(getNameError(name)).toBe("materialNameTaken");
    },
  );

  it("has its own error if that material is archived", () => {
    expect(getNameError("Word Book", { existing: { archived: true } })).toBe(
      "materialNameArchived",
    );
  });

  it("is accepted after that material is deleted", () => {
    expect(getNameError("Word Book", { existing: DELETED })).toBeUndefined();
  });

  it("is accepted in that material's own form", () => {
    expect(getNameError("WORD BOOK", { originalName: "Word Book" })).toBeUndefined();
  });
});
