import type { ApiClient, RequestContext } from "../api";
import type { Store } from "../store";

export interface PushTokenUploader {
  /** Pass null only when the user has denied permission. */
  setPushToken(pushToken: string | null): void;
  /** Sends the token once for each launch, account and token. */
  uploadPushToken(context: RequestContext): Promise<void>;
}

export function createPushTokenUploader(store: Store, api: ApiClient): PushTokenUploader {
  let currentToken: string | null | undefined;
  let uploadedToken: string | null | undefined;

  function needsUpload(pushToken: string | null, userId: string): boolean {
    const hasUploadedToAccount = store.getState().account.pushTokenUserId === userId;
    // An account has one token, so null from any other device would end that device's reminders.
    if (pushToken === null) return hasUploadedToAccount;
    return !hasUploadedToAccount || pushToken !== uploadedToken;
  }

  function setPushToken(pushToken: string | null): void {
    currentToken = pushToken;
  }

  async function uploadPushToken(context: RequestContext): Promise<void> {
    const pushToken = currentToken;
    const { userId } = context.credentials;
    if (pushToken === undefined || !needsUpload(pushToken, userId)) return;

    await api.setPushToken(context, pushToken);
    store.updateAccount({ pushTokenUserId: pushToken === null ? null : userId });
    uploadedToken = pushToken;
  }

  return { setPushToken, uploadPushToken };
}
