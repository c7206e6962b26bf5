import limitCases from "@fukuro/api-spec/limit-cases.json";

import { getFormErrors } from "../tests";
import { createScoreFormSchema, getScoreFormValues } from "./score-form";

const schema = createScoreFormSchema({ today: "2027-01-09" });
const values = getScoreFormValues({ score: 550, takenOn: "2027-01-09", customName: "CASEC" });

describe("the score form", () => {
  it("drops the scale and the name of a test that has neither", () => {
    expect(schema.parse(values)).toEqual({
      testType: "TOEIC L&R",
      scoreScale: null,
      customName: null,
      score: 550,
      takenOn: "2027-01-09",
      note: "",
    });
  });

  it("keeps the scale of TOEFL iBT", () => {
    const input = schema.parse({
      ...values,
      testType: "TOEFL iBT",
      scoreScale: "points",
      score: "95",
    });

    expect(input).toMatchObject({ scoreScale: "points", customName: null });
  });

  it("keeps the name of a custom test", () => {
    const input = schema.parse({ ...values, testType: "other", customName: " Versant " });

    expect(input).toMatchObject({ scoreScale: null, customName: "Versant" });
  });

  it.each([
    ["IELTS", "6,5", 6.5],
    ["EIKEN", "1,980", 1980],
  ])("reads %s %j as %d", (testType, score, expected) => {
    expect(schema.parse({ ...values, testType, score }).score).toBe(expected);
  });

  it("reports every invalid field at once", () => {
    const errors = getFormErrors(schema, {
      ...values,
      testType: "other",
      customName: "",
      score: "",
      takenOn: "2027-01-10",
      note: "a".repeat(201),
    });

    expect(errors).toEqual({
      customName: "nameRequired",
      score: "scoreInvalid",
      takenOn: "dateInFuture",
      note: "scoreNoteTooLong",
    });
  });

  it.each(limitCases.score)(
    "finds $testType (scale $scoreScale) $value valid: $valid",
    ({ testType, scoreScale, value, valid }) => {
      const fields = { testType, scoreScale: scoreScale ?? "band", score: String(value) };

      expect(schema.safeParse({ ...values, ...fields }).success).toBe(valid);
    },
  );

  it.each(limitCases.customName)(
    "finds a name of $count × $character valid: $valid",
    ({ character, count, valid }) => {
      const fields = { testType: "other", customName: character.repeat(count) };

      expect(schema.safeParse({ ...values, ...fields }).success).toBe(valid);
    },
  );

  it.each(limitCases.scoreNote)(
    "finds a note of $count × $character valid: $valid",
    ({ character, count, valid }) => {
      expect(schema.safeParse({ ...values, note: character.repeat(count) }).success).toBe(valid);
    },
  );
});
