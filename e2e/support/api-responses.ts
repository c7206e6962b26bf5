import type { Page } from "@playwright/test";

interface ErrorResponse {
  status: number;
  code: string;
  retryAfterSeconds?: number;
}

/** Answers the page's requests to `path` with an API error, for states that are slow to cause. */
export async function failRequests(
  page: Page,
  path: string,
  { status, code, retryAfterSeconds = 0 }: ErrorResponse,
  options?: { times: number },
) {
  const headers = {
    "Retry-After": String(retryAfterSeconds),
    "Access-Control-Expose-Headers": "Retry-After",
  };
  await page.route(
    `**${path}`,
    (route) => route.fulfill({ status, headers, json: { code, detail: "Injected failure" } }),
    options,
  );
}

/** Leaves the page's requests to `path` unanswered, to hold a pending state. */
export async function stallRequests(page: Page, path: string) {
  await page.route(`**${path}`, () => {});
}
