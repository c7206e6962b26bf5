import type { Weekday } from "@fukuro/core/dates";
import type { DeviceLocale } from "@fukuro/core/records";
import { getCalendars, getLocales, Weekday as DeviceWeekday } from "expo-localization";

/** Reads the operating system's current values. Hermes's own time zone is cached at launch. */
export function getDeviceDefaults(): DeviceLocale {
  const language = getLocales()
    .map((locale) => locale.languageCode)
    .find((languageCode) => languageCode === "en" || languageCode === "ja");
  return { timeZone: getCalendars()[0].timeZone ?? "UTC", language: language ?? "en" };
}

export function getFirstWeekday(): Weekday {
  return (getCalendars()[0].firstWeekday ?? DeviceWeekday.MONDAY) - DeviceWeekday.SUNDAY;
}
