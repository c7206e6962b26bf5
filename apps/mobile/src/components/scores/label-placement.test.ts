import { createLabel, isBoxClear } from "./label-placement";

const BOX = { left: 10, top: 10, width: 20, height: 10 };

test.each([
  ["a diagonal through it", { x: 0, y: 0 }, { x: 40, y: 30 }, false],
  ["a vertical through it", { x: 20, y: 30 }, { x: 20, y: 0 }, false],
  ["a diagonal past its corner", { x: 0, y: 15 }, { x: 15, y: 0 }, true],
  ["a horizontal that ends before it", { x: 0, y: 15 }, { x: 9, y: 15 }, true],
])("a box with %s, from %j to %j, is clear: %p", (_name, start, end, expected) => {
  expect(isBoxClear(BOX, { boxes: [], polylines: [[start, end]] })).toBe(expected);
});

test("a box that overlaps another is not clear", () => {
  expect(isBoxClear(BOX, { boxes: [{ ...BOX, left: 25, top: 15 }], polylines: [] })).toBe(false);
});

test("a label at the edge shifts inside the bounds", () => {
  const { left, width } = createLabel("Target 800", { x: 200, y: 0 }, { minX: 0, maxX: 200 });

  expect(left + width).toBeCloseTo(200);
});
