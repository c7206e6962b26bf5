import { saveSession } from "@fukuro/core/actions";
import type { Material, Tables } from "@fukuro/core/records";
import type { SessionInput } from "@fukuro/core/sessions";
import { buildMaterial, buildSessionInput, buildTables, runAction } from "@fukuro/core/tests";

/** Saves each session on its own study date, so that it has its review tasks and coins. */
export function buildLog(
  sessions: Partial<SessionInput>[],
  materials: Material[] = [buildMaterial()],
): Tables {
  return sessions
    .map((fields) => buildSessionInput({ minutes: 5, ...fields }))
    .reduce(
      (tables, input) => runAction(tables, saveSession, input, { today: input.studyDate }).tables,
      buildTables({ material: materials }),
    );
}
