import type { ApiErrorBody } from "./types";

/**
 * The API's own codes, and two that arise on the device:
 * - `offline`: no connection, a timeout, or a response that is not the API's.
 * - `device_error`: the device failed its part, such as reading the token store or writing to disk.
 */
export type RequestErrorCode = ApiErrorBody["code"] | "offline" | "device_error";

interface RequestErrorOptions extends ErrorOptions {
  readonly status?: number;
  readonly retryAfterSeconds?: number;
}

/** The failure of any operation that needs the server. */
export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly code: RequestErrorCode;
  /** The HTTP status, if the API answered. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: RequestErrorCode, options: RequestErrorOptions = {}) {
    super(`Request failed: code=${code}, status=${options.status ?? "none"}`, options);
    this.code = code;
    this.status = options.status ?? null;
    this.retryAfterSeconds = options.retryAfterSeconds ?? null;
  }
}

export function toRequestError(error: unknown): RequestError {
  return error instanceof RequestError ? error : new RequestError("device_error", { cause: error });
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

export function isUnauthorized(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status === 401;
}

/** True if the server is unreachable, overloaded or failing, so that a retry may succeed. */
export function isServerUnavailable({ code, status }: RequestError): boolean {
  if (status === null) return code === "offline";
  return status === 408 || status === 429 || status >= 500;
}
