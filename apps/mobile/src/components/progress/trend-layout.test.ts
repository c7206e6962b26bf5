import { getMinuteTicks, stackSegments } from "./trend-layout";

test.each([
  [0, [0, 10, 20, 30]],
  [1, [0, 10]],
  [45, [0, 20, 40, 60]],
  [90, [0, 30, 60, 90]],
  [91, [0, 60, 120]],
  [320, [0, 120, 240, 360]],
  [1230, [0, 600, 1200, 1800]],
])("the axis for %i minutes has the ticks %j", (maxMinutes, expectedTicks) => {
  expect(getMinuteTicks(maxMinutes)).toEqual(expectedTicks);
});

test("a bar stacks only the material types that have minutes", () => {
  const segments = stackSegments({ textbook: 30, app: 0, video: 15, school: 0, other: 0 });

  expect(segments).toEqual([
    { type: "textbook", startMinutes: 0, endMinutes: 30 },
    { type: "video", startMinutes: 30, endMinutes: 45 },
  ]);
});
