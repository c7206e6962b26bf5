import { isSupportedTimeZone, type Weekday } from "@fukuro/core/dates";
import type { DeviceLocale } from "@fukuro/core/records";
import { getCalendars, getLocales, Weekday as DeviceWeekday } from "expo-localization";

function getDeviceTimeZone(): string {
  // Hermes's default zone can be the one at launch, so the operating system's comes first.
  const { timeZone } = getCalendars()[0];
  if (timeZone && isSupportedTimeZone(timeZone)) return timeZone;

  // On iOS, Hermes rejects an alias such as US/Pacific until it has resolved it as its default.
  const defaultTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return isSupportedTimeZone(defaultTimeZone) ? defaultTimeZone : "UTC";
}

export function getDeviceDefaults(): DeviceLocale {
  const language = getLocales()
    .map((locale) => locale.languageCode)
    .find((languageCode) => languageCode === "en" || languageCode === "ja");
  return { timeZone: getDeviceTimeZone(), language: language ?? "en" };
}

export function getFirstWeekday(): Weekday {
  return (getCalendars()[0].firstWeekday ?? DeviceWeekday.MONDAY) - DeviceWeekday.SUNDAY;
}
