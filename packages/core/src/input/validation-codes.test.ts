import { isValidationCode } from "./validation-codes";

describe("isValidationCode", () => {
  it.each([
    ["minutesInvalid", true],
    ["Invalid input", false],
    [undefined, false],
  ])("reports %j as %s", (message, expected) => {
    expect(isValidationCode(message)).toBe(expected);
  });
});
