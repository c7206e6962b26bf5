import { z } from "zod";

import { RequestError } from "./request-error";
import type { ApiErrorBody } from "./types";

interface FetchResult<Data> {
  readonly data?: Data;
  readonly error?: ApiErrorBody;
  readonly response: Response;
}

/** What tells the API's success apart from a captive portal's or a proxy's. */
export interface ExpectedResponse {
  readonly status: number;
  readonly bodySchema: z.ZodType;
}

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

/** Resolves to the body of the expected response, and rejects with a `RequestError` otherwise. */
export async function readResponse<Data>(
  request: Promise<FetchResult<Data>>,
  expected: ExpectedResponse,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new RequestError("offline", { cause });
  });

  if (response.status === expected.status && expected.bodySchema.safeParse(data).success) {
    return data as Data;
  }
  if (error && errorBodySchema.safeParse(error).success) {
    const retryAfterSeconds = Number(response.headers.get("Retry-After")) || undefined;
    throw new RequestError(error.code, { status: response.status, retryAfterSeconds });
  }
  const cause = new Error(`The response is not the API's: status=${response.status}`);
  throw new RequestError("offline", { cause });
}
