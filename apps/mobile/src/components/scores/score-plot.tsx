import { area, line } from "d3-shape";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from "react-native-svg";

import { Text } from "~/components/ui/text";
import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

import { CHART_HEIGHT, type ChartLayout, PLOT_BOTTOM } from "./chart-layout";
import type { Label } from "./label-placement";

const LATEST_MARKER_RADIUS = 5;

const createLinePath = line();
const createAreaPath = area().y0(PLOT_BOTTOM);

export function ScorePlot({ layout }: { layout: ChartLayout }): ReactElement {
  const colors = useColors();
  const { minX, maxX, points, markerRadius, gridlines, targetLine } = layout;
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);
  const axisLabels = [...gridlines.map(({ label }) => label), ...layout.dateLabels];

  return (
    <>
      <Svg width={maxX} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="scoreArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        {gridlines.map(({ y }) => (
          <Line key={y} x1={minX} x2={maxX} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Path d={createAreaPath(coordinates) ?? ""} fill="url(#scoreArea)" />
        {targetLine && (
          <Line
            x1={minX}
            x2={maxX}
            y1={targetLine.y}
            y2={targetLine.y}
            stroke={colors.coin}
            strokeDasharray="4 4"
          />
        )}
        <Path
          d={createLinePath(coordinates) ?? ""}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => {
          const isLatest = index === points.length - 1;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isLatest ? LATEST_MARKER_RADIUS : markerRadius}
              fill={isLatest ? colors.accent : colors.card}
              stroke={colors.accent}
              strokeWidth={2.5}
            />
          );
        })}
      </Svg>
      <PlotLabels labels={axisLabels} color="foregroundSubtle" />
      <PlotLabels labels={layout.scoreLabels} color="foreground" isEmphasized />
      {targetLine && <PlotLabels labels={[targetLine.label]} color="coin" isEmphasized />}
    </>
  );
}

interface PlotLabelsProps {
  labels: readonly Label[];
  color: ColorToken;
  isEmphasized?: boolean;
}

function PlotLabels({ labels, color, isEmphasized = false }: PlotLabelsProps): ReactElement[] {
  return labels.map(({ text, ...box }, index) => (
    <View key={index} className="absolute" style={box}>
      <Text
        variant="caption"
        weight={isEmphasized ? "semibold" : "regular"}
        color={color}
        maxFontSizeMultiplier={1}
        // The box's width is an estimate, so the margins give wider text room to stay on one line.
        className="-mx-3 text-center"
      >
        {text}
      </Text>
    </View>
  ));
}
