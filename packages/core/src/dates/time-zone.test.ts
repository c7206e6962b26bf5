import fc from "fast-check";

import { addDays } from "./local-date";
import {
  getFixedOffsetTimeZone,
  getLocalDate,
  getLocalTime,
  getNextMidnight,
  isSupportedTimeZone,
} from "./time-zone";
import { PROPERTY_OPTIONS } from "../tests/properties";

afterEach(() => jest.restoreAllMocks());

describe("getLocalDate", () => {
  it.each([
    ["2027-01-09T23:30:00+09:00", "Asia/Tokyo", "2027-01-09"],
    ["2027-01-10T00:10:00+09:00", "Asia/Tokyo", "2027-01-10"],
    ["2027-01-10T00:10:00+09:00", "America/Vancouver", "2027-01-09"],
    ["2027-01-09T10:00:00Z", "Pacific/Kiritimati", "2027-01-10"],
  ])("dates %s in %s as %s", (timestamp, timeZone, expected) => {
    expect(getLocalDate(Date.parse(timestamp), timeZone)).toBe(expected);
  });

  // Each case has a zone of its own, because a zone's formatter is created once.
  it.each([
    ["ja-JP-u-ca-japanese", "Asia/Seoul"],
    ["th-TH-u-ca-buddhist-nu-thai", "Asia/Bangkok"],
  ])("stays Gregorian on a device whose locale is %s", (deviceLocale, timeZone) => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, "DateTimeFormat")
      .mockImplementation((locale = deviceLocale, options) => new DateTimeFormat(locale, options));

    expect(getLocalDate(Date.parse("2027-01-09T03:00:00Z"), timeZone)).toBe("2027-01-09");
  });
});

describe("getNextMidnight", () => {
  it.each([
    ["late in the evening", "Asia/Tokyo", "2027-01-09T23:50+09:00", "2027-01-10T00:00+09:00"],
    ["exactly at midnight", "Asia/Tokyo", "2027-01-09T00:00+09:00", "2027-01-10T00:00+09:00"],
    ["on a 23-hour day", "America/Denver", "2027-03-14T00:30-07:00", "2027-03-15T00:00-06:00"],
    ["when DST skips 00:00", "America/Havana", "2024-03-09T12:00-05:00", "2024-03-10T01:00-04:00"],
  ])("finds the next day's start %s", (_situation, timeZone, timestamp, expected) => {
    expect(getNextMidnight(Date.parse(timestamp), timeZone)).toBe(Date.parse(expected));
  });

  it("returns the first millisecond of the next date", () => {
    const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
    const timeZones = fc.constantFrom("Asia/Kathmandu", "America/Santiago", "Australia/Lord_Howe");
    const property = fc.property(instants, timeZones, (epochMs, timeZone) => {
      const date = getLocalDate(epochMs, timeZone);
      const midnightMs = getNextMidnight(epochMs, timeZone);
      expect(getLocalDate(midnightMs - 1, timeZone)).toBe(date);
      expect(getLocalDate(midnightMs, timeZone)).toBe(addDays(date, 1));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("isSupportedTimeZone", () => {
  it.each([
    ["Asia/Tokyo", true],
    ["Mars/Olympus_Mons", false],
  ])("reports %s as %s", (timeZone, expected) => {
    expect(isSupportedTimeZone(timeZone)).toBe(expected);
  });
});

describe("getLocalTime", () => {
  it.each([
    ["Asia/Tokyo", "00:05"],
    ["Asia/Kolkata", "20:35"],
  ])("gives the 24-hour time in %s", (timeZone, expected) => {
    expect(getLocalTime(Date.parse("2027-01-09T15:05:00Z"), timeZone)).toBe(expected);
  });
});

describe("getFixedOffsetTimeZone", () => {
  it.each([
    ["Pacific/Kiritimati", "Etc/GMT-14"],
    ["America/Los_Angeles", "Etc/GMT+8"],
    ["UTC", "Etc/GMT+0"],
  ])("maps %s to %s in January", (timeZone, expected) => {
    expect(getFixedOffsetTimeZone(Date.parse("2027-01-09T15:05:30Z"), timeZone)).toBe(expected);
  });
});
