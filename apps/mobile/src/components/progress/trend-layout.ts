import { MINUTES_PER_HOUR } from "@fukuro/core/dates";
import { MATERIAL_TYPES } from "@fukuro/core/materials";
import type { TrendBucket } from "@fukuro/core/progress";
import type { MaterialType } from "@fukuro/core/records";

const MAX_INTERVAL_COUNT = 3;
const SHORT_STEPS = [10, 20, 30, 60, 120, 180, 240];
/** Longer steps are multiples of this one. */
const LONG_STEP = 5 * MINUTES_PER_HOUR;

interface BarSegment {
  type: MaterialType;
  startMinutes: number;
  endMinutes: number;
}

/**
 * Returns evenly spaced ticks from 0 to at least `maxMinutes`. d3's own ticks are decimal, and would
 * put a line at 1 h 40 min.
 */
export function getMinuteTicks(maxMinutes: number): number[] {
  const minStep = maxMinutes / MAX_INTERVAL_COUNT;
  const step =
    SHORT_STEPS.find((candidate) => candidate >= minStep) ??
    Math.ceil(minStep / LONG_STEP) * LONG_STEP;
  const intervalCount = Math.ceil(maxMinutes / step) || MAX_INTERVAL_COUNT;
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Stacks the material types that have minutes, from the baseline up. */
export function stackSegments(minutesByType: TrendBucket["minutesByType"]): BarSegment[] {
  const segments: BarSegment[] = [];
  for (const type of MATERIAL_TYPES) {
    if (minutesByType[type] === 0) continue;
    const startMinutes = segments.at(-1)?.endMinutes ?? 0;
    segments.push({ type, startMinutes, endMinutes: startMinutes + minutesByType[type] });
  }
  return segments;
}
