import { z } from "zod";

import { areNamesEquivalent, createField, validateName, type ValidationCode } from "../input";
import type { MaterialType, Tables } from "../records";
import { selectMaterialByName } from "./selectors";

export const MATERIAL_TYPES = [
  "textbook",
  "app",
  "video",
  "school",
  "other",
] as const satisfies readonly MaterialType[];

export const DEFAULT_MATERIAL_TYPE: MaterialType = "textbook";

export interface MaterialInput {
  name: string;
  type: MaterialType;
}

/** `originalName` stays valid, since another device may have added a material with the same name. */
export function createMaterialFormSchema(
  tables: Tables,
  originalName = "",
): z.ZodType<MaterialInput, MaterialInput> {
  function validateUniqueName(name: string): ValidationCode | null {
    const existing = selectMaterialByName(tables, name);
    if (!existing || areNamesEquivalent(name, originalName)) return null;
    return existing.archived ? "materialNameArchived" : "materialNameTaken";
  }

  return z.object({
    name: createField(
      (text) => text.trim(),
      (name) => validateName(name) ?? validateUniqueName(name),
    ),
    type: z.enum(MATERIAL_TYPES),
  });
}
