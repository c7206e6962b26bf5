import type { Action, ActionContext, ActionOutcome } from "../actions";
import { applyChanges, type Tables } from "../records";
import { generateTestId, TODAY } from "./factories";

/** By default, noon in Tokyo on `fields.today` or `TODAY`. */
export function buildContext(fields: Partial<ActionContext> = {}): ActionContext {
  const { today = TODAY } = fields;
  return { now: Date.parse(`${today}T03:00:00Z`), today, generateId: generateTestId, ...fields };
}

/** Runs `action`, and returns its outcome with the tables after its changes. */
export function runAction<Input, Result>(
  tables: Tables,
  action: Action<Input, Result>,
  input: NoInfer<Input>,
  context: Partial<ActionContext> = {},
): ActionOutcome<Result> & { tables: Tables } {
  const outcome = action(tables, input, buildContext(context));
  return { ...outcome, tables: applyChanges(tables, outcome.changes) };
}
