import type { EmailCode, ExportDataset, RequestContext } from "../api";
import { runAuthenticated, syncRecords, type SyncDependencies, type SyncEngine } from "../sync";
import { assertOnline } from "./assert-online";
import { deleteAccount } from "./delete-account";
import { createRestore, wouldReplaceData } from "./restore";

/** The server refuses another code for this long. */
export const RESEND_COOLDOWN_MS = 30_000;

/**
 * Each promise rejects with a `RequestError`. Addresses and codes are the output of
 * `emailFormSchema` and `codeFormSchema`.
 */
export interface AccountService {
  /** Emails a code for `verifyEmail` or `restore`. */
  requestCode(email: string): Promise<void>;
  /** Links the address to this account. */
  verifyEmail(input: EmailCode): Promise<void>;
  /** True if `restore` would replace this device's records, so the user must confirm it first. */
  wouldReplaceData(email: string): boolean;
  /** Switches to the address's account. After a failure, call it again with the same input. */
  restore(input: EmailCode): Promise<void>;
  /** Deletes the server's and the device's data, and starts a new anonymous account. */
  deleteAccount(): Promise<void>;
  /** Sends the token with the next sync. Pass null only when the user has denied permission. */
  setPushToken(pushToken: string | null): void;
  /** Syncs, so that the file is complete, then resolves to a signed link to the CSV. */
  createExportUrl(dataset: ExportDataset): Promise<string>;
}

export function createAccountService(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): AccountService {
  const { store, api, connectivity } = dependencies;
  const restoreAccount = createRestore(dependencies);

  async function runOnline<Result>(operation: () => Promise<Result>): Promise<Result> {
    assertOnline(connectivity);
    return engine.runExclusive(operation);
  }

  function callApi<Result>(call: (context: RequestContext) => Promise<Result>): Promise<Result> {
    return runOnline(() => runAuthenticated(dependencies, call));
  }

  function verifyEmail({ email, code }: EmailCode): Promise<void> {
    return callApi(async (context) => {
      await api.verifyEmail(context, { email, code });
      store.updateAccount({ email, lastEmail: email });
    });
  }

  function createExportUrl(dataset: ExportDataset): Promise<string> {
    return callApi(async (context) => {
      await syncRecords(dependencies, context);
      const { url } = await api.createExport(context, dataset);
      return url;
    });
  }

  return {
    requestCode: (email) => callApi((context) => api.requestCode(context, email)),
    verifyEmail,
    wouldReplaceData: (email) => wouldReplaceData(store.getState(), email),
    restore: (input) => runOnline(() => restoreAccount(input)),
    deleteAccount: () => engine.runExclusive(() => deleteAccount(dependencies)),
    setPushToken: engine.setPushToken,
    createExportUrl,
  };
}
