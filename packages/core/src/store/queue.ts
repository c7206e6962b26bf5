import { getPartitionKey, groupBy } from "../records";
import type { EntityName, RecordKey, Table } from "../records";

/**
 * The ids of the records whose current version the server lacks. They are partitioned like the
 * records, so that a save stays cheap however long the device has been offline.
 */
export type Queue = Readonly<Record<EntityName, Table<string>>>;

export function isQueued(queue: Queue, { entity, id }: RecordKey): boolean {
  return queue[entity][getPartitionKey(entity, id)]?.includes(id) ?? false;
}

export function enqueueRecords(queue: Queue, keys: readonly RecordKey[]): Queue {
  return updateQueue(queue, keys, (ids, id) => ids.add(id));
}

export function dequeueRecords(queue: Queue, keys: readonly RecordKey[]): Queue {
  return updateQueue(queue, keys, (ids, id) => ids.delete(id));
}

function updateQueue(
  queue: Queue,
  keys: readonly RecordKey[],
  updateIds: (ids: Set<string>, id: string) => void,
): Queue {
  let updatedQueue = queue;
  for (const [entity, entityKeys] of groupBy(keys, (key) => key.entity)) {
    const table = { ...queue[entity] };
    const keysByPartition = groupBy(entityKeys, ({ id }) => getPartitionKey(entity, id));
    for (const [partitionKey, partitionKeys] of keysByPartition) {
      const ids = new Set(table[partitionKey]);
      for (const { id } of partitionKeys) updateIds(ids, id);
      if (ids.size === 0) delete table[partitionKey];
      else table[partitionKey] = [...ids];
    }
    updatedQueue = { ...updatedQueue, [entity]: table };
  }
  return updatedQueue;
}
