import type { CoinEntry, RecordChange, Tables } from "../records";
import { getCoinEntryId } from "../rewards";
import { createUpsert } from "./changes";
import type { ActionContext } from "./types";

export function createCoinEntry(
  tables: Tables,
  { reason, refId, amount }: Pick<CoinEntry, "reason" | "refId" | "amount">,
  { now, today }: ActionContext,
): RecordChange<"coinEntry"> {
  const id = getCoinEntryId(reason, refId);
  const createdAt = new Date(now).toISOString();
  const entry = { id, amount, reason, refId, earnedOn: today, createdAt };
  return createUpsert(tables, "coinEntry", entry, now);
}
