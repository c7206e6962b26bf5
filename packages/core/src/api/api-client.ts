import type { paths } from "@fukuro/api-spec";
import createFetchClient from "openapi-fetch";
import { z } from "zod";

import type { DeviceLocale } from "../records";
import { readResponse, type ExpectedResponse } from "./read-response";
import type { Credentials, EmailCode, ExportDataset, SyncRequest, SyncResponse } from "./types";

const REQUEST_TIMEOUT_MS = 30_000;

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

const NO_CONTENT: ExpectedResponse = { status: 204, bodySchema: z.undefined() };
const NEW_ACCOUNT: ExpectedResponse = { status: 201, bodySchema: credentialsSchema };
const RESTORED_ACCOUNT: ExpectedResponse = { status: 200, bodySchema: credentialsSchema };
const EXPORT_LINK: ExpectedResponse = { status: 201, bodySchema: z.object({ url: z.string() }) };
const SYNC_PAGE: ExpectedResponse = {
  status: 200,
  bodySchema: z.object({ cursor: z.string(), hasMore: z.boolean() }),
};

export interface ApiClientOptions {
  readonly baseUrl: string;
  readonly fetch?: (request: Request) => Promise<Response>;
}

export interface RequestContext {
  readonly credentials: Credentials;
  readonly signal?: AbortSignal;
}

/** One function for each endpoint. Each rejects with a `RequestError`. */
export interface ApiClient {
  readonly liveSocketUrl: string;
  createAccount(locale: DeviceLocale, signal?: AbortSignal): Promise<Credentials>;
  setPushToken(context: RequestContext, pushToken: string | null): Promise<void>;
  deleteAccount(context: RequestContext): Promise<void>;
  requestCode(context: RequestContext, email: string): Promise<void>;
  verifyEmail(context: RequestContext, body: EmailCode): Promise<void>;
  restoreAccount(context: RequestContext, body: EmailCode): Promise<Credentials>;
  syncChanges(context: RequestContext, body: SyncRequest): Promise<SyncResponse>;
  createExport(context: RequestContext, dataset: ExportDataset): Promise<{ url: string }>;
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  const { POST, PUT, DELETE } = createFetchClient<paths>({ baseUrl, fetch });

  return {
    liveSocketUrl: `${baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/live`,
    createAccount: (body, signal) =>
      readResponse(POST("/accounts", { body, signal: addTimeout(signal) }), NEW_ACCOUNT),
    setPushToken: (context, pushToken) =>
      readResponse(PUT("/account", { ...toOptions(context), body: { pushToken } }), NO_CONTENT),
    deleteAccount: (context) => readResponse(DELETE("/account", toOptions(context)), NO_CONTENT),
    requestCode: (context, email) =>
      readResponse(
        POST("/auth/email/request", { ...toOptions(context), body: { email } }),
        NO_CONTENT,
      ),
    verifyEmail: (context, body) =>
      readResponse(POST("/auth/email/verify", { ...toOptions(context), body }), NO_CONTENT),
    restoreAccount: (context, body) =>
      readResponse(POST("/auth/restore", { ...toOptions(context), body }), RESTORED_ACCOUNT),
    syncChanges: (context, body) =>
      readResponse(POST("/sync", { ...toOptions(context), body }), SYNC_PAGE),
    createExport: (context, dataset) =>
      readResponse(POST("/exports", { ...toOptions(context), body: { dataset } }), EXPORT_LINK),
  };
}

function toOptions({ credentials, signal }: RequestContext): {
  headers: Record<string, string>;
  signal: AbortSignal;
} {
  return { headers: { Authorization: `Bearer ${credentials.token}` }, signal: addTimeout(signal) };
}

/** React Native lacks `AbortSignal.timeout` and `AbortSignal.any`; Expo's runtime adds both. */
function addTimeout(signal: AbortSignal | undefined): AbortSignal {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;
}
