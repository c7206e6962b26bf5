import type { LocalDate } from "../dates";
import type { RecordChange, Tables } from "../records";

export interface ActionContext {
  /** Epoch milliseconds. */
  readonly now: number;
  /** The date at `now` in the account's time zone. */
  readonly today: LocalDate;
  /** Returns a new lowercase UUID. */
  readonly generateId: () => string;
}

export interface ActionOutcome<Result = void> {
  /** The records to commit together. Empty when the action is refused or has nothing to do. */
  readonly changes: readonly RecordChange[];
  readonly result: Result;
}

/** A user action as a pure function. An expected refusal is a result, never an exception. */
export type Action<Input, Result = void> = (
  tables: Tables,
  input: Input,
  context: ActionContext,
) => ActionOutcome<Result>;
