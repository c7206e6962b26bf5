import { clampNumber } from "~/lib/numbers";
import { estimateTextWidth } from "~/lib/text-width";
import { TYPE_SCALE } from "~/styles/tokens";

export const LABEL_HEIGHT = TYPE_SCALE.caption.lineHeight;

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Label extends Box {
  text: string;
}

/** What a label must stay clear of. Each polyline runs from left to right. */
export interface Obstacles {
  boxes: readonly Box[];
  polylines: readonly (readonly Point[])[];
}

export function estimateLabelWidth(text: string): number {
  return estimateTextWidth(text, TYPE_SCALE.caption.fontSize);
}

/** Centers a label on `center`, then shifts it sideways to lie within `minX` and `maxX`. */
export function createLabel(
  text: string,
  center: Point,
  { minX, maxX }: { minX: number; maxX: number },
): Label {
  const width = estimateLabelWidth(text);
  const left = clampNumber(center.x - width / 2, minX, maxX - width);
  return { text, left, top: center.y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
}

/** `minGap` is the horizontal distance under which two boxes count as overlapping. */
export function doBoxesOverlap(first: Box, second: Box, minGap = 2): boolean {
  return (
    first.left < second.left + second.width + minGap &&
    second.left < first.left + first.width + minGap &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

export function isBoxClear(box: Box, { boxes, polylines }: Obstacles): boolean {
  return (
    !boxes.some((otherBox) => doBoxesOverlap(box, otherBox)) &&
    !polylines.some((points) =>
      points.some((end, index) => doesSegmentCrossBox(points[index - 1] ?? end, end, box)),
    )
  );
}

function doesSegmentCrossBox(start: Point, end: Point, box: Box): boolean {
  const entryX = Math.max(start.x, box.left);
  const exitX = Math.min(end.x, box.left + box.width);
  if (entryX > exitX) return false;

  // A vertical segment enters at its start and exits at its end, so it needs no slope.
  const slope = start.x === end.x ? 0 : (end.y - start.y) / (end.x - start.x);
  const entryY = start.y + slope * (entryX - start.x);
  const exitY = end.y - slope * (end.x - exitX);
  return Math.min(entryY, exitY) < box.top + box.height && Math.max(entryY, exitY) > box.top;
}
