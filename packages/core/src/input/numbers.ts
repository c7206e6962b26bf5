import { MINUTES_PER_HOUR } from "../dates";
import { normalizeTypedText } from "./text";

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^(\d+\.?|\d*\.\d{1,2})$/;
const SCORE_UNIT = /(点|points?|pts?)$/i;
const MINUTE_UNIT = /(分間?|minutes?|mins?\.?|m)$/i;
/** Captures the text before and after an hour unit, or the colon of `1:30`. */
const HOURS_AND_MINUTES = /^(.+?)(?:時間|hours?|hrs?|h|:(?=[0-5]\d$))(.*)$/i;

/**
 * Reads a non-negative number with at most two decimals, or returns NaN. A comma before three
 * digits groups thousands, and before one or two it is the decimal mark. `1.980` could mean either
 * 1980 or 1.98, so it is refused.
 */
export function parseTypedNumber(typedText: string): number {
  const text = normalizeTypedText(typedText);
  const decimalText = GROUPED_NUMBER.test(text) ? text.replaceAll(",", "") : text.replace(",", ".");
  return DECIMAL_NUMBER.test(decimalText) ? Number(decimalText) : NaN;
}

/** Reads a number that may have a unit, as in `620点` or `95 points`, or returns NaN. */
export function parseTypedScore(typedText: string): number {
  return parseTypedNumber(normalizeTypedText(typedText).replace(SCORE_UNIT, ""));
}

/** Reads a duration such as `90`, `90分`, `1.5h`, `1時間半` or `1:30` as minutes, or returns NaN. */
export function parseTypedMinutes(typedText: string): number {
  const text = normalizeTypedText(typedText)
    .replace(/時間半$/, "時間30")
    .replace(MINUTE_UNIT, "");
  const [, hoursText, minutesText] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (!hoursText) return parseTypedNumber(text);

  const minutes = minutesText ? parseTypedNumber(minutesText) : 0;
  return Math.round(parseTypedNumber(hoursText) * MINUTES_PER_HOUR) + minutes;
}
