import type { ApiErrorBody } from "@fukuro/core/api";

import { FakeServer, FakeServerError } from "./fake-server";

export type FakeFailure =
  /** The request never reaches the server. */
  | "network_error"
  /** The server handles the request, and its response never arrives. */
  | "lost_response"
  /** A Wi-Fi login page answers with status 200. */
  | "captive_portal"
  | { status: number; code: ApiErrorBody["code"]; retryAfterSeconds?: number };

export interface FakeRequest {
  /** The method and the path, as in `POST /sync`. */
  readonly route: string;
  readonly body: unknown;
}

/** An in-memory API for tests. Pass it to `createApiClient` as `fetch`. */
export interface FakeApi {
  (request: Request): Promise<Response>;
  readonly server: FakeServer;
  /** Every request so far, failed ones included. */
  readonly requests: FakeRequest[];
  /** The code of the latest email. Throws if none was sent. */
  getLastCode(): string;
  /** Fails the requests that `matches` selects, by default all, until it is called with null. */
  setFailure(failure: FakeFailure | null, matches?: (request: FakeRequest) => boolean): void;
  /** Handles requests but delays their responses until the returned function is called. */
  pauseResponses(): () => void;
}

export function createFakeApi(): FakeApi {
  const server = new FakeServer();
  const requests: FakeRequest[] = [];
  let getFailure: (request: FakeRequest) => FakeFailure | null = () => null;
  let pause = Promise.resolve();

  async function fetchResponse(request: Request): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const bodyText = (await request.text()) || "null";
    const fakeRequest = { route, body: JSON.parse(bodyText) };
    requests.push(fakeRequest);

    const failure = getFailure(fakeRequest);
    if (failure === "network_error") throw new TypeError("Network request failed");
    if (failure === "captive_portal") return new Response("<h1>Log in to use this Wi-Fi</h1>");
    if (failure && failure !== "lost_response") return createErrorResponse(failure);

    const response = handleRequest(server, route, request.headers.get("Authorization"), bodyText);
    await waitUnlessAborted(pause, request.signal);
    if (failure === "lost_response") throw new TypeError("Network request failed");
    return response;
  }

  function getLastCode(): string {
    const code = server.codes.at(-1);
    if (code === undefined) throw new Error("No code has been requested");
    return code;
  }

  function setFailure(
    failure: FakeFailure | null,
    matches: (request: FakeRequest) => boolean = () => true,
  ): void {
    getFailure = (request) => (matches(request) ? failure : null);
  }

  function pauseResponses(): () => void {
    let resumeResponses: () => void;
    pause = new Promise((resolve) => {
      resumeResponses = resolve;
    });
    return () => resumeResponses();
  }

  return Object.assign(fetchResponse, {
    server,
    requests,
    getLastCode,
    setFailure,
    pauseResponses,
  });
}

function handleRequest(...parameters: Parameters<typeof routeRequest>): Response {
  try {
    return routeRequest(...parameters);
  } catch (error) {
    if (error instanceof FakeServerError) return createErrorResponse(error);
    throw error;
  }
}

function routeRequest(
  server: FakeServer,
  route: string,
  authorization: string | null,
  bodyText: string,
): Response {
  if (route === "POST /accounts") {
    const { userId, token } = server.createAccount();
    return createJsonResponse(201, { userId, token });
  }

  const account = server.authenticate(authorization);
  const body = JSON.parse(bodyText);
  switch (route) {
    case "POST /sync":
      return createJsonResponse(200, server.syncChanges(account, body));
    case "POST /exports":
      return createJsonResponse(201, { url: `https://fukuro.test/exports/${body.dataset}` });
    case "POST /auth/restore": {
      const { userId, token } = server.restoreAccount(account, body);
      return createJsonResponse(200, { userId, token });
    }
    case "POST /auth/email/request":
      server.sendCode(account, body.email);
      break;
    case "POST /auth/email/verify":
      server.verifyEmail(account, body);
      break;
    case "PUT /account":
      account.pushToken = body.pushToken;
      break;
    case "DELETE /account":
      account.isDeleted = true;
      break;
    default:
      throw new FakeServerError(404, "not_found");
  }
  return new Response(null, { status: 204 });
}

function createJsonResponse(status: number, body: unknown, headers?: HeadersInit): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(failure: Exclude<FakeFailure, string>): Response {
  const { status, code, retryAfterSeconds } = failure;
  const headers = retryAfterSeconds ? { "Retry-After": String(retryAfterSeconds) } : undefined;
  return createJsonResponse(status, { code, detail: "The fake API refused the request." }, headers);
}

function waitUnlessAborted(promise: Promise<void>, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener("abort", () => reject(signal.reason));
    void promise.then(resolve);
  });
}
