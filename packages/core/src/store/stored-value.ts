export type StoredDataErrorCode = "newer_format" | "unreadable";

/** The stored data cannot be opened. Nothing has been written to the storage. */
export class StoredDataError extends Error {
  override readonly name = "StoredDataError";
  readonly code: StoredDataErrorCode;

  constructor(code: StoredDataErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Parses the JSON under `key`. Only the outer shape is checked, to keep the launch fast. */
export function parseStoredValue<Value>(
  key: string,
  text: string,
  hasExpectedShape: (value: unknown) => boolean,
): Value {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new StoredDataError("unreadable", `Stored value is not JSON: key=${key}`, { cause });
  }
  if (!hasExpectedShape(value)) {
    throw new StoredDataError("unreadable", `Stored value has an unexpected shape: key=${key}`);
  }
  return value as Value;
}
