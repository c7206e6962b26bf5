import type { ValidationCode } from "./validation-codes";

export const MAX_NAME_LENGTH = 40;

/** NUL and unpaired surrogates, which the server cannot store. */
const UNSUPPORTED_CHARACTER = /[\0\ud800-\udfff]/u;

/** Zero-width characters and direction marks, which copying from a page or a contact can add. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** The length of `text` as every limit counts it, here and on the server. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Converts a typed or pasted number, code or email address to ASCII. A Japanese keyboard's period,
 * comma and hyphen keys type 。, 、 and ー or −, which NFKC leaves as they are.
 */
export function normalizeTypedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replaceAll("。", ".")
    .replaceAll("、", ",")
    .replace(/[ー−]/g, "-")
    .trim();
}

/** The form in which text is searched: without case, width or smart punctuation. */
export function foldText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'").replace(/[–—−]/g, "-");
}

/** True for names that differ only in case, width, spacing or invisible characters. */
export function areNamesEquivalent(left: string, right: string): boolean {
  return foldName(left) === foldName(right);
}

export function foldName(name: string): string {
  return foldText(name).replace(INVISIBLE_CHARACTERS, "").replace(/\s/g, "");
}

export function validateText(
  text: string,
  maxLength: number,
  tooLongCode: ValidationCode,
): ValidationCode | null {
  if (countCodePoints(text) > maxLength) return tooLongCode;
  return UNSUPPORTED_CHARACTER.test(text) ? "unsupportedCharacter" : null;
}

/** Validates the trimmed name of a material or a custom test. */
export function validateName(name: string): ValidationCode | null {
  if (normalizeTypedText(name) === "") return "nameRequired";
  return validateText(name, MAX_NAME_LENGTH, "nameTooLong");
}
