import { isLocalDate, type LocalDate } from "../dates";
import { selectMaterialSummaryOrDefault } from "../materials";
import type { Tables } from "../records";
import { getSessionFormValues, NEW_MATERIAL_ID, type SessionFormValues } from "./session-form";

const DEFAULT_SESSION_MINUTES = 30;

/**
 * The minutes default to those of the material's last session. A link from outside the app can
 * carry any text, so an unknown material or a malformed value falls back to the default.
 */
export function getNewSessionFormValues(
  tables: Tables,
  today: LocalDate,
  params: { materialId?: string; studyDate?: string; minutes?: string; scheduleReviews?: string },
): SessionFormValues {
  const { materialId = null, studyDate = "", minutes } = params;
  const summary = selectMaterialSummaryOrDefault(tables, materialId);
  const lastSession = summary?.lastSession;

  return getSessionFormValues({
    materialId: summary?.material.id ?? NEW_MATERIAL_ID,
    studyDate: isLocalDate(studyDate) ? studyDate : today,
    minutes: Number(minutes) || (lastSession?.minutes ?? DEFAULT_SESSION_MINUTES),
    scheduleReviews: params.scheduleReviews !== "false",
  });
}
