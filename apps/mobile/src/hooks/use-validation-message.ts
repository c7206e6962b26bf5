import { isValidationCode, MAX_NAME_LENGTH, type ValidationCode } from "@fukuro/core/input";
import { MAX_SCORE_NOTE_LENGTH } from "@fukuro/core/scores";
import { MAX_SESSION_NOTE_LENGTH, SESSION_MINUTES_RANGE } from "@fukuro/core/sessions";
import { DAILY_GOAL_RANGE } from "@fukuro/core/settings";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";

const LIMITS: Partial<Record<ValidationCode, { min?: number; max: number }>> = {
  dailyGoalInvalid: DAILY_GOAL_RANGE,
  minutesInvalid: SESSION_MINUTES_RANGE,
  nameTooLong: { max: MAX_NAME_LENGTH },
  scoreNoteTooLong: { max: MAX_SCORE_NOTE_LENGTH },
  sessionNoteTooLong: { max: MAX_SESSION_NOTE_LENGTH },
};

/** Translates a field's error. `messageValues` supplies limits that depend on another field. */
export function useValidationMessage(
  error: FieldError | undefined,
  messageValues?: Record<string, string>,
): string | undefined {
  const { t } = useTranslation();
  const code = error?.message;
  if (!isValidationCode(code)) return undefined;
  return t(`validation.${code}`, { ...LIMITS[code], ...messageValues });
}
