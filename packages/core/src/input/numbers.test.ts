import { parseTypedMinutes, parseTypedNumber, parseTypedScore } from "./numbers";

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

describe("parseTypedMinutes", () => {
  it.each([
    ["30", 30],
    ["３０分", 30],
    ["30分間", 30],
    [" 30 Min ", 30],
    ["45m", 45],
    ["1h", 60],
    ["2 hours", 120],
    ["1.5h", 90],
    ["1 h 20 min", 80],
    ["１時間２０分", 80],
    ["1時間半", 90],
    ["1：05", 65],
  ])("reads %j as %d", (text, expected) => {
    expect(parseTypedMinutes(text)).toBe(expected);
  });

  it.each(["", "分", "h", "-1h", "1h-5", "1h1h", "1:", "1:5", "1:75", "30秒", "30 pages"])(
    "refuses %j",
    (text) => {
      expect(parseTypedMinutes(text)).toBeNaN();
    },
  );
});

describe("parseTypedScore", () => {
  it.each([
    ["６２０点", 620],
    ["1,980 点", 1980],
    ["95 points", 95],
    ["6.5", 6.5],
  ])("reads %j as %d", (text, expected) => {
    expect(parseTypedScore(text)).toBe(expected);
  });

  it("refuses an EIKEN grade", () => {
    expect(parseTypedScore("2級")).toBeNaN();
  });
});
