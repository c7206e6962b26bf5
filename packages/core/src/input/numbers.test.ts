import { parseTypedNumber } from "./numbers";

describe("parseTypedNumber", () => {
  it.each([
    ["30", 30],
    ["３０", 30],
    ["\u3000 30\n", 30],
    ["030", 30],
    ["6.5", 6.5],
    ["6,5", 6.5],
    ["６．５", 6.5],
    ["６。５", 6.5],
    ["6.", 6],
    [".5", 0.5],
    ["12,34", 12.34],
    ["1,980", 1980],
    ["１、９８０", 1980],
    ["9,999.99", 9999.99],
  ])("reads %j as %d", (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  it.each(["", " ", ".", "-5", "1e2", "0x10", "Infinity", "3 0", "1:30", "1,2,3", "1,9800"])(
    "refuses %j",
    (text) => {
      expect(parseTypedNumber(text)).toBeNaN();
    },
  );

  it.each(["1.980", "0,500"])("refuses the ambiguous %j", (text) => {
    expect(parseTypedNumber(text)).toBeNaN();
  });
});
