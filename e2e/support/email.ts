import { randomInt } from "node:crypto";

import { expect } from "@playwright/test";

import { createI18n } from "~/lib/i18n";

import type { Device } from "./device";
import { API_URL } from "./environment";
import { getOutbox } from "./outbox";

const translateToEnglish = createI18n("en").t;

/** The database outlasts a run, and an address can be linked only once. */
export function createEmailAddress() {
  return `learner${randomInt(1e6, 1e7)}@example.com`;
}

export async function listEmailSubjects(address: string) {
  const { emails } = await getOutbox(API_URL);
  return emails.filter(({ to }) => to === address).map(({ subject }) => subject);
}

/** Submits the open address step, and returns the code that the server sent. */
export async function requestCode(device: Device, address: string, t = translateToEnglish) {
  await device.getInput(t("account.email.label")).fill(address);
  await device.getButton(t("account.email.submit")).click();
  await device.getInput(t("account.code.label")).waitFor();
  const subjects = await listEmailSubjects(address);
  return subjects.at(-1)!.match(/\d{6}/)![0];
}

/** Starts on any tab and ends on Settings. */
export async function registerEmail(device: Device, address: string, t = translateToEnglish) {
  await device.openTab(t("shell.tabs.settings"));
  await device.getText(t("settings.backup.noEmail")).click();
  const code = await requestCode(device, address, t);
  await device.getInput(t("account.code.label")).pressSequentially(code);
  await device.getText(t("account.register.done")).click();
}

/** Starts on the Home of a new installation and ends on the restored Home. */
export async function restoreAccount(device: Device, address: string) {
  await device.page.getByRole("link", { name: "Restore your log" }).click();
  const code = await requestCode(device, address);
  await device.getInput("6-digit code").fill(code);
  await device.closeSheetWith("Replace and restore");
  await device.getText("Your log is restored").click();
  await expect(device.getText("Your log is restored")).toBeHidden();
}
