import { z } from "zod";

import { createField } from "./fields";
import { normalizeTypedText } from "./text";

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
  email: createField(
    (text) => normalizeTypedText(text).toLowerCase(),
    (email) =>
      email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email) ? null : "emailInvalid",
  ),
});

/** A code may be typed or pasted in groups, as `012 345` or `012-345`. */
export function normalizeCode(text: string): string {
  return normalizeTypedText(text).replace(/[\s-]/g, "");
}

export const codeFormSchema = z.object({
  code: createField(normalizeCode, (code) =>
    code.length === CODE_LENGTH && /^\d+$/.test(code) ? null : "codeInvalid",
  ),
});
