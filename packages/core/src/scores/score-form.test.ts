import limitCases from "@fukuro/api-spec/limit-cases.json";

import { buildExamTarget, buildProfile, buildScore, buildTables, getFormErrors } from "../tests";
import { createScoreFormSchema, getNewScoreFormValues, getScoreFormValues } from "./score-form";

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

describe("a new score", () => {
  const examTarget = buildExamTarget({ testType: "EIKEN", examDate: "2027-03-14" });
  const profile = [buildProfile({ examTarget })];
  const tables = buildTables({
    profile,
    scoreRecord: [
      buildScore({ testType: "IELTS", score: 6, takenOn: "2026-06-01" }),
      buildScore({ testType: "TOEIC S&W", score: 280, takenOn: "2026-12-01" }),
    ],
  });

  it("starts with the last taken test before the exam", () => {
    expect(getNewScoreFormValues(tables, "2027-03-13")).toMatchObject({
      testType: "TOEIC S&W",
      takenOn: "2027-03-13",
    });
  });

  it("starts with the exam's test and date after the exam", () => {
    expect(getNewScoreFormValues(tables, "2027-04-01")).toMatchObject({
      testType: "EIKEN",
      takenOn: "2027-03-14",
      score: "",
    });
  });

  it("starts with the requested test even after the exam", () => {
    expect(getNewScoreFormValues(tables, "2027-04-01", "IELTS:")).toMatchObject({
      testType: "IELTS",
      takenOn: "2027-04-01",
    });
  });

  it("starts with the upcoming exam's test while there is no score", () => {
    expect(getNewScoreFormValues(buildTables({ profile }), "2027-01-09").testType).toBe("EIKEN");
  });
});
