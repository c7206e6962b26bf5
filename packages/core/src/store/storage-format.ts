/** Maps the state to storage keys and back. docs/storage.md describes the format. */
import { ENTITY_NAMES, type Partition, type Table } from "../records";
import type { JournaledStorage, StorageWrite } from "./journaled-storage";
import type { StoreState } from "./state";
import { parseStoredValue, StoredDataError } from "./stored-value";

const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = "formatVersion";

/** Each partition of these fields has its own key, `<field>/<entity>/<partition key>`. */
const PARTITIONED_FIELDS = ["tables", "queue"] as const;

/** Each of these fields is stored whole, under its name. */
const WHOLE_FIELDS = ["rejectedRecords", "notices", "account", "deviceState"] as const;

type PartitionedField = (typeof PARTITIONED_FIELDS)[number];

/** Returns null on the first launch. Throws a `StoredDataError` for data that it cannot open. */
export function readState(storage: JournaledStorage): StoreState | null {
  const keys = storage.getAllKeys();
  const hasData = keys.some((key) => key === FORMAT_VERSION_KEY || key.startsWith("tables/"));
  if (!hasData) return null;

  checkFormatVersion(readValue(storage, FORMAT_VERSION_KEY, Number.isInteger));
  const tables = readPartitionedField(storage, keys, "tables");
  if (isEmptyTable(tables.preferences) || isEmptyTable(tables.profile)) {
    throw new StoredDataError("unreadable", "The preferences or profile record is missing");
  }
  return {
    tables,
    queue: readPartitionedField(storage, keys, "queue"),
    rejectedRecords: readValue(storage, "rejectedRecords", Array.isArray),
    notices: readValue(storage, "notices", Array.isArray),
    account: readValue(storage, "account", isObject),
    deviceState: readValue(storage, "deviceState", isObject),
  };
}

/** Lists the writes that turn the stored `previous` into `next`, comparing values by identity. */
export function listStorageWrites(previous: StoreState | null, next: StoreState): StorageWrite[] {
  const writes: StorageWrite[] = previous ? [] : [[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]];
  for (const field of PARTITIONED_FIELDS) {
    for (const entity of ENTITY_NAMES) {
      const previousTable = previous?.[field][entity] ?? {};
      writes.push(...listTableWrites(`${field}/${entity}/`, previousTable, next[field][entity]));
    }
  }
  for (const field of WHOLE_FIELDS) {
    if (next[field] !== previous?.[field]) writes.push([field, JSON.stringify(next[field])]);
  }
  return writes;
}

function listTableWrites(
  keyPrefix: string,
  previous: Table<unknown>,
  next: Table<unknown>,
): StorageWrite[] {
  if (next === previous) return [];
  return Object.keys({ ...previous, ...next })
    .filter((partitionKey) => next[partitionKey] !== previous[partitionKey])
    .map((partitionKey) => {
      const partition = next[partitionKey];
      return [keyPrefix + partitionKey, partition ? JSON.stringify(partition) : null];
    });
}

function checkFormatVersion(formatVersion: number): void {
  if (formatVersion === FORMAT_VERSION) return;
  throw new StoredDataError(
    formatVersion > FORMAT_VERSION ? "newer_format" : "unreadable",
    `Unsupported storage format: formatVersion=${formatVersion}, supported=${FORMAT_VERSION}`,
  );
}

function readPartitionedField<Field extends PartitionedField>(
  storage: JournaledStorage,
  keys: readonly string[],
  field: Field,
): StoreState[Field] {
  const tables = ENTITY_NAMES.map((entity) => {
    const keyPrefix = `${field}/${entity}/`;
    const table: Record<string, Partition<unknown>> = {};
    for (const key of keys.filter((candidate) => candidate.startsWith(keyPrefix))) {
      table[key.slice(keyPrefix.length)] = readValue(storage, key, Array.isArray);
    }
    return [entity, table] as const;
  });
  return Object.fromEntries(tables) as StoreState[Field];
}

function readValue<Value>(
  storage: JournaledStorage,
  key: string,
  hasExpectedShape: (value: unknown) => boolean,
): Value {
  const text = storage.getString(key);
  if (text === undefined) {
    throw new StoredDataError("unreadable", `Stored value is missing: key=${key}`);
  }
  return parseStoredValue(key, text, hasExpectedShape);
}

function isEmptyTable(table: Table<unknown>): boolean {
  return Object.values(table).every((partition) => partition.length === 0);
}

function isObject(value: unknown): boolean {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}
