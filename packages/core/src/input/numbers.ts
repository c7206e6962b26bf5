import { normalizeTypedText } from "./text";

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^(\d+\.?|\d*\.\d{1,2})$/;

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
