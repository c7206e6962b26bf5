import limitCases from "@fukuro/api-spec/limit-cases.json";

import { getFormErrors } from "../tests";
import { materialFormSchema } from "./material-form";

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
    ["a".repeat(41), "nameTooLong"],
    ["a\0b", "unsupportedCharacter"],
    ["owl \ud83e", "unsupportedCharacter"],
  ])("refuses %j with %s", (name, expected) => {
    expect(getFormErrors(materialFormSchema, { name, type: "app" })).toEqual({ name: expected });
  });
});
