import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { Text } from "~/components/ui/text";
import { useColors } from "~/hooks/use-colors";
import { useLayoutWidth } from "~/hooks/use-layout-width";

const CHART_HEIGHT = 88;
const TOP_Y = 7;
const POINT_RADIUS = 4.5;
/** The lowest point before each review. It illustrates slower forgetting and is not data. */
const TROUGH_Y_VALUES = [75, 59, 45, 33, 23] as const;

function createDecaySegment(startX: number, endX: number, troughY: number): string {
  return `Q${startX + (endX - startX) * 0.15} ${troughY - 3} ${endX} ${troughY} V${TOP_Y}`;
}

/** `labels` names the study day and then each of the five reviews. */
export function ForgettingCurve({ labels }: { labels: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, handleLayout } = useLayoutWidth();

  function getPointX(index: number): number {
    return ((index + 0.5) * width) / labels.length;
  }

  const segments = TROUGH_Y_VALUES.map((troughY, index) =>
    createDecaySegment(getPointX(index), getPointX(index + 1), troughY),
  );
  const curvePath = `M${getPointX(0)} ${TOP_Y} ${segments.join(" ")}`;
  const areaPath = `${curvePath} V${CHART_HEIGHT} H${getPointX(0)} Z`;
  const unreviewedY = CHART_HEIGHT - 2;
  const unreviewedPath = `M${getPointX(1)} ${TROUGH_Y_VALUES[0]} Q${getPointX(2)} ${unreviewedY} ${getPointX(5)} ${unreviewedY}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t("reviews.curveLabel", { days: labels.slice(1).join(", ") })}
      className="-mx-2 gap-2"
      onLayout={handleLayout}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={areaPath} fill={colors.accent} opacity={0.15} />
        <Path
          d={unreviewedPath}
          fill="none"
          stroke={colors.foregroundSubtle}
          strokeDasharray="3 4"
        />
        <Path
          d={curvePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {labels.map((label, index) => (
          <Circle
            key={label}
            cx={getPointX(index)}
            cy={TOP_Y}
            r={POINT_RADIUS}
            fill={index === 0 ? colors.accent : colors.card}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View className="flex-row">
        {labels.map((label) => (
          <Text
            key={label}
            variant="caption"
            weight="regular"
            color="foregroundMuted"
            maxFontSizeMultiplier={1}
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
