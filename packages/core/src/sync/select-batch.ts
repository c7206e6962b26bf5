import { compareStrings, ENTITY_NAMES } from "../records";
import type { EntityName, EntityRecord, Partition, RecordChange } from "../records";
import type { StoreState } from "../store";

/**
 * Selects the next queued changes to send. Parents precede their children, and purchases follow
 * every earning, or the server would reject them.
 */
export function selectBatch(state: StoreState, maxBatchSize: number): RecordChange[] {
  const batch: RecordChange[] = [];
  const purchases: RecordChange[] = [];
  for (const change of iterateQueuedChanges(state)) {
    if (isPurchase(change)) purchases.push(change);
    else batch.push(change);
    if (batch.length === maxBatchSize) return batch;
  }
  // If the balance covers only some purchases, the user keeps the earliest ones.
  purchases.sort((left, right) => compareStrings(left.record.updatedAt, right.record.updatedAt));
  return [...batch, ...purchases].slice(0, maxBatchSize);
}

function isPurchase(change: RecordChange): boolean {
  return change.entity === "coinEntry" && change.record.reason === "purchase";
}

/** Lazy, so that the cost of a batch does not grow with the queue. */
function* iterateQueuedChanges(state: StoreState): Generator<RecordChange> {
  for (const entity of ENTITY_NAMES) {
    for (const partitionKey of Object.keys(state.queue[entity])) {
      yield* listQueuedChanges(state, entity, partitionKey);
    }
  }
}

function listQueuedChanges<Entity extends EntityName>(
  { tables, queue }: StoreState,
  entity: Entity,
  partitionKey: string,
): RecordChange<Entity>[] {
  const queuedIds = new Set(queue[entity][partitionKey]);
  const records: Partition<EntityRecord<Entity>> = tables[entity][partitionKey] ?? [];
  return records.filter(({ id }) => queuedIds.has(id)).map((record) => ({ entity, record }));
}
