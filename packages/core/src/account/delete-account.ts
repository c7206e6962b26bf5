import { isUnauthorized } from "../api";
import { createStateAfterDeletion, type SyncDependencies } from "../sync";
import { assertOnline } from "./assert-online";

/** Deletes the server's copy, if there is one, and only then the device's. */
export async function deleteAccount(dependencies: SyncDependencies): Promise<void> {
  const { store, api, credentialStore, connectivity } = dependencies;
  const credentials = await credentialStore.load();
  if (credentials || store.getState().account.userId !== null) assertOnline(connectivity);
  if (credentials) {
    await api.deleteAccount({ credentials }).catch((error: unknown) => {
      // The account is already gone, as after a deletion whose response was lost.
      if (!isUnauthorized(error)) throw error;
    });
  }
  store.commitDeletion(createStateAfterDeletion(dependencies, credentials?.userId ?? null));
}
