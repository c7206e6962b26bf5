import { createApiClient } from "./api-client";

const CONTEXT = { credentials: { userId: "user-1", token: "token-1" } };
const SYNC_REQUEST = { since: null, changes: [] };

function createApi(respond: (request: Request) => Response | Promise<Response>) {
  return createApiClient({
    baseUrl: "https://api.test",
    fetch: async (request) => respond(request),
  });
}

test("a request carries the bearer token", async () => {
  const respond = jest.fn((_request: Request) => new Response(null, { status: 204 }));

  await createApi(respond).deleteAccount(CONTEXT);

  expect(respond.mock.calls[0]?.[0].headers.get("Authorization")).toBe("Bearer token-1");
});

test("an API error keeps its code, status and Retry-After", async () => {
  const body = { code: "rate_limited", detail: "Too many requests." };
  const api = createApi(() =>
    Response.json(body, { status: 429, headers: { "Retry-After": "30" } }),
  );

  const result = api.requestCode(CONTEXT, "learner@example.com");

  await expect(result).rejects.toMatchObject({
    code: "rate_limited",
    status: 429,
    retryAfterSeconds: 30,
  });
});

test.each([
  ["a network error", () => Promise.reject(new TypeError("Network request failed"))],
  ["a login page", () => new Response("<h1>Log in</h1>")],
  ["another service's JSON", () => Response.json({ login: "required" })],
  ["an empty body", () => new Response("")],
  ["a proxy's 401", () => new Response("Unauthorized", { status: 401 })],
  ["a proxy's 502", () => new Response("<h1>Bad Gateway</h1>", { status: 502 })],
])("%s counts as offline", async (_name, respond) => {
  const result = createApi(respond).syncChanges(CONTEXT, SYNC_REQUEST);

  await expect(result).rejects.toMatchObject({ code: "offline", status: null });
});

test("an empty 200 does not confirm a deletion", async () => {
  const result = createApi(() => new Response("")).deleteAccount(CONTEXT);

  await expect(result).rejects.toMatchObject({ code: "offline" });
});

test("a request that reaches the 30-second timeout counts as offline", async () => {
  const createTimeout = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(AbortSignal.abort());
  const api = createApi(({ signal }) => {
    signal.throwIfAborted();
    return new Response(null, { status: 204 });
  });

  const result = api.deleteAccount({ ...CONTEXT, signal: new AbortController().signal });

  await expect(result).rejects.toMatchObject({ code: "offline" });
  expect(createTimeout).toHaveBeenCalledWith(30_000);
});

test.each([
  ["https://api.test/", "wss://api.test/live"],
  ["http://127.0.0.1:8000/api", "ws://127.0.0.1:8000/api/live"],
])("the live socket of %s is %s", (baseUrl, expected) => {
  expect(createApiClient({ baseUrl }).liveSocketUrl).toBe(expected);
});
