import { findLiveRecord, type ScoreRecord } from "../records";
import type { ScoreInput } from "../scores";
import { createTombstone, createUpsert } from "./changes";
import type { Action } from "./types";

export interface SaveScoreInput extends ScoreInput {
  /** The score to edit. Omit it to create one. */
  readonly id?: string;
}

export const saveScore: Action<SaveScoreInput, ScoreRecord> = (
  tables,
  input,
  { now, generateId },
) => {
  const score = { ...input, id: input.id ?? generateId() };
  const change = createUpsert(tables, "scoreRecord", score, now);
  return { changes: [change], result: change.record };
};

export const deleteScore: Action<{ id: string }> = (tables, { id }, { now }) => {
  const score = findLiveRecord(tables, "scoreRecord", id);
  const changes = score
    ? [createTombstone(tables, "scoreRecord", { ...score, note: "" }, now)]
    : [];
  return { changes, result: undefined };
};
