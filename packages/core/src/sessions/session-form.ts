import { z } from "zod";

import type { LocalDate } from "../dates";
import {
  createDateField,
  createField,
  createMinutesField,
  createNoteField,
  reportIssue,
  validateName,
} from "../input";
import type { DateFieldOptions, NumberRange } from "../input";
import { DEFAULT_MATERIAL_TYPE, MATERIAL_TYPES, type MaterialInput } from "../materials";
import type { MaterialType, StudySession } from "../records";

export const SESSION_MINUTES_RANGE: NumberRange = { min: 1, max: 600 };
export const MAX_SESSION_NOTE_LENGTH = 500;

/** The form's `materialId` while "New material" is chosen. */
export const NEW_MATERIAL_ID = "new";

export interface SessionFormValues {
  /** A material's id, `NEW_MATERIAL_ID`, or empty while none is chosen. */
  materialId: string;
  newMaterialName: string;
  newMaterialType: MaterialType;
  studyDate: LocalDate;
  minutes: string;
  note: string;
  scheduleReviews: boolean;
}

export interface SessionInput extends Pick<
  StudySession,
  "studyDate" | "minutes" | "note" | "scheduleReviews"
> {
  /** An existing material, or one to create with the session unless its name exists. */
  readonly material: { readonly id: string } | MaterialInput;
}

export function createSessionFormSchema(
  dateOptions: DateFieldOptions,
): z.ZodType<SessionInput, SessionFormValues> {
  return z
    .object({
      materialId: createField(String, (id) => (id === "" ? "materialRequired" : null)),
      newMaterialName: z.string().trim(),
      newMaterialType: z.enum(MATERIAL_TYPES),
      studyDate: createDateField("past", dateOptions),
      minutes: createMinutesField(SESSION_MINUTES_RANGE, "minutesInvalid"),
      note: createNoteField(MAX_SESSION_NOTE_LENGTH, "sessionNoteTooLong"),
      scheduleReviews: z.boolean(),
    })
    .superRefine(({ materialId, newMaterialName }, context) => {
      if (materialId === NEW_MATERIAL_ID) {
        reportIssue(context, validateName(newMaterialName), "newMaterialName");
      }
    })
    .transform(({ materialId, newMaterialName, newMaterialType, ...fields }) => ({
      ...fields,
      material:
        materialId === NEW_MATERIAL_ID
          ? { name: newMaterialName, type: newMaterialType }
          : { id: materialId },
    }));
}

/** The form's initial values, from a session to edit or from whatever is known of a new one. */
export function getSessionFormValues(
  source: Pick<StudySession, "studyDate"> & Partial<StudySession>,
): SessionFormValues {
  return {
    materialId: source.materialId ?? "",
    newMaterialName: "",
    newMaterialType: DEFAULT_MATERIAL_TYPE,
    studyDate: source.studyDate,
    minutes: source.minutes?.toString() ?? "",
    note: source.note ?? "",
    scheduleReviews: source.scheduleReviews ?? true,
  };
}
