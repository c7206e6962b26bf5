import fc from "fast-check";

import {
  addMonths,
  getMonthGrid,
  getMonthRange,
  getWeekday,
  getWeekRange,
  getYearMonth,
} from "./calendar";
import { listDates } from "./local-date";
import { localDateArbitrary, PROPERTY_OPTIONS } from "../tests/properties";

const monthArbitrary = localDateArbitrary.map(getYearMonth);
const weekdayArbitrary = fc.nat(6);

describe("getWeekRange", () => {
  it.each([
    [0, "2027-01-03", "2027-01-09"],
    [1, "2027-01-04", "2027-01-10"],
    [6, "2027-01-09", "2027-01-15"],
  ])("starts a Saturday's week on weekday %i", (firstWeekday, startDate, endDate) => {
    expect(getWeekRange("2027-01-09", firstWeekday)).toEqual({ startDate, endDate });
  });
});

describe("months", () => {
  it.each([
    ["2027-01", -1, "2026-12"],
    ["2027-01", 13, "2028-02"],
  ])("moves %s by %i to %s", (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });

  it("ends a leap February on the 29th", () => {
    expect(getMonthRange("2028-02")).toEqual({ startDate: "2028-02-01", endDate: "2028-02-29" });
  });
});

describe("getMonthGrid", () => {
  it("pads the first row up to the first day", () => {
    const [firstRow] = getMonthGrid("2027-01", 1);

    expect(firstRow).toEqual([null, null, null, null, "2027-01-01", "2027-01-02", "2027-01-03"]);
  });

  it("adds no row to a month of exactly four weeks", () => {
    expect(getMonthGrid("2027-02", 1)).toHaveLength(4);
  });

  it("holds every date of the month once, in order", () => {
    const property = fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
      const dates = getMonthGrid(month, firstWeekday).flat().filter(Boolean);
      expect(dates).toEqual(listDates(getMonthRange(month)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("puts the first day in the column of its weekday", () => {
    const property = fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
      const columnIndex = getMonthGrid(month, firstWeekday).flat().indexOf(`${month}-01`);
      expect((firstWeekday + columnIndex) % 7).toBe(getWeekday(`${month}-01`));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
