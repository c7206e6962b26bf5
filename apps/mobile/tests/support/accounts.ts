import type { RecordChange, Tables } from "@fukuro/core/records";
import { listAllChanges } from "@fukuro/core/store";
import { encodeChange } from "@fukuro/core/sync";

import { pressButton, resumeApp, typeText } from "./interactions";
import type { FakeApi } from "../../../../dev/fakes/fake-api";

export const EMAIL = "learner@example.com";

/** The records of `tables` as the fake server stores them. */
export function encodeTables(tables: Tables) {
  return listAllChanges(tables).map(encodeChange);
}

export async function requestCode(email = EMAIL) {
  await typeText("Email address", email);
  await pressButton("Send code");
}

export async function enterCode(code: string) {
  await typeText("6-digit code", code);
}

/** Links `EMAIL` on the server, as another device would, and syncs. */
export async function linkEmailOnServer(fakeApi: FakeApi) {
  fakeApi.server.accounts[0].email = EMAIL;
  await resumeApp();
}

/** Adds `changes` to the server, as another device would, and syncs. */
export async function receiveChanges(fakeApi: FakeApi, changes: readonly RecordChange[]) {
  fakeApi.server.accounts[0].changes.push(...changes.map(encodeChange));
  await resumeApp();
}
