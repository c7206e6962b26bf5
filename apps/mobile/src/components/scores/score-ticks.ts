import type { ScoreRange } from "@fukuro/core/scores";
import { scaleLinear } from "d3-scale";

import { clampNumber } from "~/lib/numbers";

const INTERVAL_COUNT = 3;
/** The axis spans at least this part of the highest score, so that a small change looks small. */
const MIN_SPAN_RATIO = 0.1;

/** Returns round scores in ascending order that enclose `scores` and stay within `range`. */
export function getScoreTicks(scores: readonly number[], range: ScoreRange): number[] {
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const span = Math.max(
    maxScore - minScore,
    maxScore * MIN_SPAN_RATIO,
    range.step * INTERVAL_COUNT,
  );
  const start = clampNumber((minScore + maxScore - span) / 2, range.min, range.max - span);

  return scaleLinear()
    .domain([start, start + span])
    .nice(INTERVAL_COUNT)
    .ticks(INTERVAL_COUNT)
    .map((tick) => clampNumber(tick, range.min, range.max));
}
