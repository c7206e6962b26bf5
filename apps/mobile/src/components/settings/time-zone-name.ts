import type { TFunction } from "i18next";

/** Names a zone by its city. Hermes's `Intl` has no city names, so the common ones are translated. */
export function getTimeZoneName(t: TFunction, timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf("/") + 1);
  return t(`settings.timeZone.cities.${city}`, { defaultValue: city.replaceAll("_", " ") });
}
