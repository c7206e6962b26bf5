import { z } from "zod";

import { createField, validateName } from "../input";
import type { MaterialType } from "../records";

export const MATERIAL_TYPES = [
  "textbook",
  "app",
  "video",
  "school",
  "other",
] as const satisfies readonly MaterialType[];

export const materialFormSchema = z.object({
  name: createField((text) => text.trim(), validateName),
  type: z.enum(MATERIAL_TYPES),
});

export type MaterialFormValues = z.input<typeof materialFormSchema>;
export type MaterialInput = z.output<typeof materialFormSchema>;
