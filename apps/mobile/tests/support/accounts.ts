import type { Tables } from "@fukuro/core/records";
import { listAllChanges } from "@fukuro/core/store";
import { encodeChange } from "@fukuro/core/sync";

import { pressButton, typeText } from "./interactions";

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
