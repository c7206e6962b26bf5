import { getFormErrors } from "../tests";
import { createExamTargetFormSchema, getExamTargetFormValues } from "./exam-target-form";

const schema = createExamTargetFormSchema({ today: "2027-01-09" });
const values = getExamTargetFormValues({ examDate: "2027-01-09", targetScore: 800 });

describe("the exam target form", () => {
  it("accepts an exam today", () => {
    expect(schema.parse(values)).toEqual({
      testType: "TOEIC L&R",
      scoreScale: null,
      customName: null,
      examDate: "2027-01-09",
      targetScore: 800,
    });
  });

  it("requires a date and a target in a new form", () => {
    const errors = getFormErrors(schema, getExamTargetFormValues({}));

    expect(errors).toEqual({ examDate: "dateInvalid", targetScore: "scoreInvalid" });
  });

  it("refuses a date in the past", () => {
    const errors = getFormErrors(schema, { ...values, examDate: "2027-01-08" });

    expect(errors).toEqual({ examDate: "dateInPast" });
  });

  it("refuses a target outside its test's range", () => {
    const errors = getFormErrors(schema, { ...values, testType: "IELTS" });

    expect(errors).toEqual({ targetScore: "scoreInvalid" });
  });
});
