import fc from "fast-check";

import { addDays, countDaysBetween, getTrailingRange, isLocalDate, listDates } from "./local-date";
import { localDateArbitrary, PROPERTY_OPTIONS } from "../tests/properties";

const dayCountArbitrary = fc.integer({ min: -5000, max: 5000 });

describe("isLocalDate", () => {
  it.each(["2027-01-09", "2028-02-29"])("accepts %s", (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each(["", "2027-02-29", "2027-13-01", "2027-1-9", "2027-01", "2027-01-09T00:00:00Z"])(
    "refuses %j",
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});

describe("addDays", () => {
  it.each([
    ["2026-12-31", 1, "2027-01-01"],
    ["2028-02-28", 1, "2028-02-29"],
    ["2027-03-01", -1, "2027-02-28"],
  ])("moves %s by %i to %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it("is the inverse of countDaysBetween", () => {
    const property = fc.property(localDateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("keeps string order chronological", () => {
    const property = fc.property(localDateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(addDays(date, dayCount) > date).toBe(dayCount > 0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("date ranges", () => {
  it("lists both ends", () => {
    const dates = listDates({ startDate: "2027-01-30", endDate: "2027-02-01" });

    expect(dates).toEqual(["2027-01-30", "2027-01-31", "2027-02-01"]);
  });

  it("counts the end date as one of a trailing range's days", () => {
    expect(getTrailingRange("2027-01-30", 30).startDate).toBe("2027-01-01");
  });
});
