import { selectMaterialSummary, type MaterialInput } from "../materials";
import { findRecord, type Material } from "../records";
import { createTombstone, createUpsert } from "./changes";
import type { Action } from "./types";

export interface SaveMaterialInput extends MaterialInput {
  /** The material to edit. Omit it to create one. */
  readonly id?: string;
  /** Omit it to keep the stored value. */
  readonly archived?: boolean;
}

export const saveMaterial: Action<SaveMaterialInput, Material> = (
  tables,
  input,
  { now, generateId },
) => {
  const id = input.id ?? generateId();
  const previous = input.id ? selectMaterialSummary(tables, id)?.material : undefined;
  const material = {
    id,
    name: input.name,
    type: input.type,
    archived: input.archived ?? previous?.archived ?? false,
    createdAt: previous?.createdAt ?? new Date(now).toISOString(),
  };
  const change = createUpsert(tables, "material", material, now);
  return { changes: [change], result: change.record };
};

export const setMaterialArchived: Action<{ id: string; archived: boolean }> = (
  tables,
  { id, archived },
  { now },
) => {
  const material = findRecord(tables, "material", id);
  const changes = material
    ? [createUpsert(tables, "material", { ...material, archived }, now)]
    : [];
  return { changes, result: undefined };
};

/** A material that has sessions is refused: it can only be archived. */
export const deleteMaterial: Action<{ id: string }, { status: "deleted" | "hasSessions" }> = (
  tables,
  { id },
  { now },
) => {
  const summary = selectMaterialSummary(tables, id);
  if (summary && summary.sessionCount > 0) {
    return { changes: [], result: { status: "hasSessions" } };
  }
  const changes = summary ? [createTombstone(tables, "material", summary.material, now)] : [];
  return { changes, result: { status: "deleted" } };
};
