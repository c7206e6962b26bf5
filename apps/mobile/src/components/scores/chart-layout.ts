import { type LocalDate, toDayNumber } from "@fukuro/core/dates";
import type { ScoreRecord } from "@fukuro/core/records";
import type { ScoreRange } from "@fukuro/core/scores";
import { scaleLinear } from "d3-scale";

import {
  type Box,
  createLabel,
  doBoxesOverlap,
  estimateLabelWidth,
  isBoxClear,
  type Label,
  LABEL_HEIGHT,
  type Obstacles,
  type Point,
} from "./label-placement";
import { getScoreTicks } from "./score-ticks";

export const CHART_HEIGHT = 180;
export const PLOT_BOTTOM = 154;
const PLOT_TOP = 26;
/** The space between each end of the gridlines and the nearest point. */
const PLOT_INSET = 18;
const AXIS_GAP = 8;
const DATE_LABEL_GAP = 10;
const SCORE_LABEL_OFFSET = 16;
const TARGET_LABEL_OFFSET = 11;
const MARKER_RADIUS = 4.5;
const DENSE_MARKER_RADIUS = 1.25;
/** Above this, markers shrink and only the latest and the highest score get a label. */
const MAX_SPARSE_POINT_COUNT = 12;

type DatedScore = Pick<ScoreRecord, "takenOn" | "score">;
type ChartPoint = Point & DatedScore;

export interface ChartInput {
  /** Oldest first. */
  scores: readonly DatedScore[];
  range: ScoreRange;
  target: { score: number; text: string } | null;
  width: number;
  formatScore: (score: number) => string;
  formatDate: (date: LocalDate) => string;
}

/** A horizontal line across the plot. */
interface ReferenceLine {
  y: number;
  label: Label;
}

interface Plot {
  minX: number;
  maxX: number;
  points: ChartPoint[];
  markerRadius: number;
}

export interface ChartLayout extends Plot {
  gridlines: ReferenceLine[];
  targetLine: ReferenceLine | null;
  scoreLabels: Label[];
  dateLabels: Label[];
}

/** Positions every part of the graph, and leaves out each label that would cover another part. */
export function computeChartLayout(input: ChartInput): ChartLayout {
  const { scores, range, target, width, formatScore, formatDate } = input;
  const values = (target ? [...scores, target] : scores).map(({ score }) => score);
  const ticks = getScoreTicks(values, range);
  const axisWidth = Math.max(...ticks.map((tick) => estimateLabelWidth(formatScore(tick))));
  const minX = axisWidth + AXIS_GAP;

  const dayNumbers = scores.map(({ takenOn }) => toDayNumber(takenOn));
  const getX = scaleLinear(getExtent(dayNumbers), [minX + PLOT_INSET, width - PLOT_INSET]);
  const getY = scaleLinear(getExtent(ticks), [PLOT_BOTTOM, PLOT_TOP]);
  const points = scores.map(({ takenOn, score }) => ({
    takenOn,
    score,
    x: getX(toDayNumber(takenOn)),
    y: getY(score),
  }));
  const markerRadius = points.length > MAX_SPARSE_POINT_COUNT ? DENSE_MARKER_RADIUS : MARKER_RADIUS;
  const plot = { minX, maxX: width, points, markerRadius };
  const targetLine = target && positionTargetLine(plot, getY(target.score), target.text);

  return {
    ...plot,
    targetLine,
    gridlines: ticks.map((tick) => {
      const center = { x: axisWidth, y: getY(tick) };
      const label = createLabel(formatScore(tick), center, { minX: 0, maxX: axisWidth });
      return { y: center.y, label };
    }),
    scoreLabels: positionScoreLabels(plot, targetLine, formatScore),
    dateLabels: positionDateLabels(plot, formatDate),
  };
}

function getExtent(values: readonly number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

function getObstacles(plot: Plot, targetLine: ReferenceLine | null): Obstacles {
  const { points, markerRadius, minX, maxX } = plot;
  const markers = points.map(({ x, y }): Box => {
    const size = 2 * markerRadius;
    return { left: x - markerRadius, top: y - markerRadius, width: size, height: size };
  });
  if (!targetLine) return { boxes: markers, polylines: [points] };

  const targetPolyline = [minX, maxX].map((x) => ({ x, y: targetLine.y }));
  return { boxes: [...markers, targetLine.label], polylines: [points, targetPolyline] };
}

/** Tries both sides of the line, at its right end, its left end and its middle. */
function positionTargetLine(plot: Plot, y: number, text: string): ReferenceLine {
  const { minX, maxX } = plot;
  const obstacles = getObstacles(plot, null);
  const clearLabel = [maxX, minX, (minX + maxX) / 2]
    .flatMap((x) => listLabelCandidates(text, { x, y }, TARGET_LABEL_OFFSET, plot))
    .find((label) => isBoxClear(label, obstacles));
  // The margin above the plot is always free.
  return { y, label: clearLabel ?? createLabel(text, { x: maxX, y: LABEL_HEIGHT / 2 }, plot) };
}

function positionScoreLabels(
  plot: Plot,
  targetLine: ReferenceLine | null,
  formatScore: ChartInput["formatScore"],
): Label[] {
  const { points } = plot;
  const obstacles = getObstacles(plot, targetLine);
  const pointsByPriority = new Set([
    ...points.slice(-1),
    ...[...points].sort((left, right) => right.score - left.score).slice(0, 1),
    ...(points.length > MAX_SPARSE_POINT_COUNT ? [] : points),
  ]);

  const labels: Label[] = [];
  for (const point of pointsByPriority) {
    const label = listLabelCandidates(
      formatScore(point.score),
      point,
      SCORE_LABEL_OFFSET,
      plot,
    ).find((candidate) =>
      isBoxClear(candidate, { ...obstacles, boxes: [...obstacles.boxes, ...labels] }),
    );
    if (label) labels.push(label);
  }
  return labels;
}

/** Labels the latest date, then from the left each date that fits and has a new text. */
function positionDateLabels({ points, maxX }: Plot, formatDate: ChartInput["formatDate"]): Label[] {
  const y = CHART_HEIGHT - LABEL_HEIGHT / 2;
  const labels: Label[] = [];
  for (const { x, takenOn } of [...points.slice(-1), ...points]) {
    const label = createLabel(formatDate(takenOn), { x, y }, { minX: 0, maxX });
    const hasConflict = labels.some(
      (placed) => placed.text === label.text || doBoxesOverlap(placed, label, DATE_LABEL_GAP),
    );
    if (!hasConflict) labels.push(label);
  }
  return labels.sort((first, second) => first.left - second.left);
}

/** Returns a label above `anchor`, and one below it unless that would reach the date axis. */
function listLabelCandidates(text: string, anchor: Point, offset: number, plot: Plot): Label[] {
  return [anchor.y - offset, anchor.y + offset]
    .filter((y) => y <= PLOT_BOTTOM)
    .map((y) => createLabel(text, { x: anchor.x, y }, plot));
}
