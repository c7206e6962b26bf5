import type { z } from "zod";

/** The validation code of each invalid field of `values`. */
export function getFormErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}
