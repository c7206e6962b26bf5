const VALIDATION_CODES = [
  "codeInvalid",
  "dailyGoalInvalid",
  "dateInFuture",
  "dateInPast",
  "dateInvalid",
  "emailInvalid",
  "materialNameArchived",
  "materialNameTaken",
  "materialRequired",
  "minutesInvalid",
  "nameRequired",
  "nameTooLong",
  "scoreInvalid",
  "scoreNoteTooLong",
  "sessionNoteTooLong",
  "unsupportedCharacter",
] as const;

/** The message of every issue that a form schema reports. The app translates it. */
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function isValidationCode(message: unknown): message is ValidationCode {
  return VALIDATION_CODES.some((code) => code === message);
}
