import { areTimeZonesEquivalent } from "./time-zones";

const NOW = Date.parse("2027-01-09T03:00:00Z");

describe("areTimeZonesEquivalent", () => {
  it.each([
    ["one name", "Asia/Tokyo", "Asia/Tokyo"],
    ["two names of one zone", "Asia/Calcutta", "Asia/Kolkata"],
    ["two zones with the same rules", "Europe/Paris", "Europe/Berlin"],
  ])("is true for %s", (_description, first, second) => {
    expect(areTimeZonesEquivalent(first, second, NOW)).toBe(true);
  });

  it.each([
    ["different offsets", "Asia/Tokyo", "America/Vancouver"],
    ["zones that differ only in summer", "America/Phoenix", "America/Denver"],
    ["zones that are exactly a day apart", "Pacific/Honolulu", "Pacific/Kiritimati"],
    ["a name that the device lacks", "Asia/Tokyo", "Asia/Unknown"],
  ])("is false for %s", (_description, first, second) => {
    expect(areTimeZonesEquivalent(first, second, NOW)).toBe(false);
  });
});
