import { formatTimeOfDay, parseTimeOfDay, stepTimeOfDay } from "./time-of-day";

it("parses a time with leading zeros", () => {
  expect(parseTimeOfDay("07:09")).toEqual({ hour: 7, minute: 9 });
});

it("formats a time with leading zeros", () => {
  expect(formatTimeOfDay({ hour: 0, minute: 5 })).toBe("00:05");
});

it.each([
  ["19:00", 1, "19:01"],
  ["19:00", -1, "18:59"],
  ["23:59", 1, "00:00"],
  ["00:00", -1, "23:59"],
] as const)("steps %s by %d minute to %s", (time, step, expected) => {
  expect(formatTimeOfDay(stepTimeOfDay(parseTimeOfDay(time), step))).toBe(expected);
});
