import type { Change } from "@fukuro/core/records";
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

/**
 * Makes the next sync reject the changes that match `isRejected`. With `hasServerCopy`, the response
 * also returns those records, as it does when the server holds an earlier version.
 */
export async function rejectChanges(
  page: Page,
  isRejected: (change: Change) => boolean,
  { hasServerCopy = false } = {},
) {
  await page.route(
    "**/sync",
    async (route) => {
      const changes: Change[] = route.request().postDataJSON().changes.filter(isRejected);
      const rejections = changes.map(({ entity, id }) => ({ entity, id, code: "invalid" }));
      const response = await route.fetch();
      await route.fulfill({
        json: { ...(await response.json()), rejections, changes: hasServerCopy ? changes : [] },
      });
    },
    { times: 1 },
  );
}
