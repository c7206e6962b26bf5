import type { ApiClient, RequestContext, SyncRequest, SyncResponse } from "../api";
import type { RecordChange } from "../records";
import { decodeChange, isKnownEntity } from "./wire-format";

/** Every page of the answer to one request. */
export interface SyncResult extends Pick<SyncResponse, "cursor" | "email" | "rejections"> {
  /** In the order of the pages, so the last version of a record is the newest. */
  readonly changes: readonly RecordChange[];
}

/** Sends `request`, then follows the cursor to the last page. It stores nothing. */
export async function fetchPages(
  api: ApiClient,
  context: RequestContext,
  request: SyncRequest,
): Promise<SyncResult> {
  let page = await api.syncChanges(context, request);
  const { rejections } = page;
  const changes = decodePage(page);
  while (page.hasMore) {
    page = await api.syncChanges(context, { since: page.cursor, changes: [] });
    changes.push(...decodePage(page));
  }
  return { cursor: page.cursor, email: page.email, changes, rejections };
}

function decodePage(page: SyncResponse): RecordChange[] {
  return page.changes.filter(isKnownEntity).map(decodeChange);
}
