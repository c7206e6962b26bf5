import { z } from "zod";

import { isInRange, isLocalDate, type DateRange, type LocalDate } from "../dates";
import { parseTypedMinutes } from "./numbers";
import { validateText } from "./text";
import type { ValidationCode } from "./validation-codes";

/** The dates that the server accepts. */
const SUPPORTED_DATES: DateRange = { startDate: "1900-01-01", endDate: "2999-12-31" };

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export interface DateFieldOptions {
  readonly today: LocalDate;
  /**
   * The stored date of the record being edited. It stays valid whatever `today` is: after a flight
   * east over the date line, a session can be dated tomorrow.
   */
  readonly originalDate?: LocalDate;
}

/**
 * Reports `code`, unless it is null, at the value being refined or at its `fieldName`. The issue
 * does not abort parsing, so one submit shows the errors of all fields.
 */
export function reportIssue(
  context: z.RefinementCtx,
  code: ValidationCode | null,
  fieldName?: string,
): void {
  if (code) context.addIssue({ code: "custom", message: code, path: fieldName ? [fieldName] : [] });
}

/** A text field whose typed text is converted by `parse` and then checked by `validate`. */
export function createField<Value>(
  parse: (typedText: string) => Value,
  validate: (value: Value) => ValidationCode | null,
): z.ZodType<Value, string> {
  return z
    .string()
    .pipe(z.transform(parse))
    .superRefine((value, context) => reportIssue(context, validate(value)));
}

export function createMinutesField(
  { min, max }: NumberRange,
  invalidCode: ValidationCode,
): z.ZodType<number, string> {
  return createField(parseTypedMinutes, (value) =>
    Number.isInteger(value) && min <= value && value <= max ? null : invalidCode,
  );
}

export function createNoteField(
  maxLength: number,
  tooLongCode: ValidationCode,
): z.ZodType<string, string> {
  return createField(
    (text) => text.trim(),
    (note) => validateText(note, maxLength, tooLongCode),
  );
}

/** A date that is today or on the allowed side of today. */
export function createDateField(
  allowedSide: "past" | "future",
  { today, originalDate }: DateFieldOptions,
): z.ZodType<LocalDate, string> {
  return createField(String, (date) => {
    if (!isLocalDate(date) || !isInRange(date, SUPPORTED_DATES)) return "dateInvalid";
    if (date === originalDate) return null;
    if (allowedSide === "past" && date > today) return "dateInFuture";
    if (allowedSide === "future" && date < today) return "dateInPast";
    return null;
  });
}
