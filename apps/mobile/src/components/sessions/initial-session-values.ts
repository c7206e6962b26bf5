import { isLocalDate, type LocalDate } from "@fukuro/core/dates";
import { selectMaterialSummaryOrDefault } from "@fukuro/core/materials";
import type { Tables } from "@fukuro/core/records";
import {
  getSessionFormValues,
  NEW_MATERIAL_ID,
  type SessionFormValues,
} from "@fukuro/core/sessions";

import type { SessionRouteParams } from "./session-route";

const DEFAULT_MINUTES = 30;

/**
 * Fills what `params` leaves open from the material's last session. A link from outside the app
 * can carry any text, so an unknown material or a malformed date falls back to the default.
 */
export function getInitialSessionValues(
  tables: Tables,
  params: SessionRouteParams,
  today: LocalDate,
): SessionFormValues {
  const { materialId = null, studyDate = "" } = params;
  const summary = selectMaterialSummaryOrDefault(tables, materialId);

  return getSessionFormValues({
    materialId: summary?.material.id ?? NEW_MATERIAL_ID,
    studyDate: isLocalDate(studyDate) ? studyDate : today,
    minutes: Number(params.minutes) || (summary?.lastSession?.minutes ?? DEFAULT_MINUTES),
    scheduleReviews: summary?.lastSession?.scheduleReviews,
  });
}
