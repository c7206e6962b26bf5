import { getCefrLevel } from "./catalog";

describe("getCefrLevel", () => {
  it.each([
    ["TOEIC L&R", null, 115, null],
    ["TOEIC L&R", null, 545, "A2"],
    ["TOEIC L&R", null, 550, "B1"],
    ["TOEIC L&R", null, 990, "C1"],
    ["TOEIC S&W", null, 310, "B2"],
    ["EIKEN", null, 1980, "B1"],
    ["IELTS", null, 3.5, null],
    ["IELTS", null, 8.5, "C2"],
    ["TOEFL iBT", "points", 5, null],
    ["TOEFL iBT", "points", 95, "C1"],
    ["TOEFL iBT", "band", 5, "C1"],
    ["other", null, 10_000, null],
  ] as const)("maps %s (scale %s) %d to %s", (testType, scoreScale, score, expected) => {
    expect(getCefrLevel({ testType, scoreScale }, score)).toBe(expected);
  });
});
