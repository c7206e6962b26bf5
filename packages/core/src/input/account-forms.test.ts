import { getFormErrors } from "../tests";
import { codeFormSchema, emailFormSchema } from "./account-forms";

describe("the email form", () => {
  it.each([" Learner@Example.com ", "ｌｅａｒｎｅｒ＠ｅｘａｍｐｌｅ。ｃｏｍ"])(
    "normalizes %j",
    (email) => {
      expect(emailFormSchema.parse({ email })).toEqual({ email: "learner@example.com" });
    },
  );

  it("drops the invisible characters of a pasted address", () => {
    const email = "\u202alearner@example.com\u202c \u200b";

    expect(emailFormSchema.parse({ email })).toEqual({ email: "learner@example.com" });
  });

  it.each(["ー", "−"])("reads a Japanese keyboard's %s as a hyphen", (character) => {
    const email = `ｔａｒｏ${character}ｙ＠ｅｘａｍｐｌｅ。ｃｏｍ`;

    expect(emailFormSchema.parse({ email })).toEqual({ email: "taro-y@example.com" });
  });

  it("accepts a plus tag and a subdomain", () => {
    expect(getFormErrors(emailFormSchema, { email: "a.b+toeic@mail.example.co.jp" })).toEqual({});
  });

  it.each(["", "learner", "learner@example", "a b@example.com", "learner@example,com"])(
    "refuses %j",
    (email) => {
      expect(getFormErrors(emailFormSchema, { email })).toEqual({ email: "emailInvalid" });
    },
  );

  it("refuses an address of more than 254 characters", () => {
    const email = "@example.com".padStart(255, "a");

    expect(getFormErrors(emailFormSchema, { email })).toEqual({ email: "emailInvalid" });
  });
});

describe("the code form", () => {
  it.each(["012345", "０１２３４５", " 012 345\n", "012-345"])("reads %j as 012345", (code) => {
    expect(codeFormSchema.parse({ code })).toEqual({ code: "012345" });
  });

  it.each(["", "12345", "1234567", "12345a"])("refuses %j", (code) => {
    expect(getFormErrors(codeFormSchema, { code })).toEqual({ code: "codeInvalid" });
  });
});
