import type { TrendBucket, TrendUnit } from "@fukuro/core/progress";
import { scaleBand, scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { useColors } from "~/hooks/use-colors";
import { useFormatters } from "~/hooks/use-formatters";
import { useLayoutWidth } from "~/hooks/use-layout-width";
import { TYPE_SCALE } from "~/styles/tokens";

import { MinuteAxis, PeriodAxis } from "./trend-axes";
import { TrendBar } from "./trend-bar";
import { getMinuteTicks } from "./trend-layout";
import { useBucketLabels } from "./use-bucket-labels";

const PLOT_HEIGHT = 144;
/** Half a line above the top tick and below the baseline, so that each label centers on its line. */
const PLOT_INSET = TYPE_SCALE.caption.lineHeight / 2;
const BAR_PADDING_RATIO = 0.34;

interface TrendChartProps {
  unit: TrendUnit;
  buckets: readonly TrendBucket[];
  selectedIndex: number | null;
  onBarPress: (index: number) => void;
}

export function TrendChart({
  unit,
  buckets,
  selectedIndex,
  onBarPress,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDuration } = useFormatters();
  const { formatAxisLabel, formatPeriod } = useBucketLabels(unit);
  const { width, handleLayout } = useLayoutWidth();

  const ticks = getMinuteTicks(Math.max(...buckets.map((bucket) => bucket.totalMinutes)));
  const getY = scaleLinear([0, Math.max(...ticks)], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const getX = scaleBand(buckets.keys(), [0, width])
    .paddingInner(BAR_PADDING_RATIO)
    .paddingOuter(BAR_PADDING_RATIO / 2);

  return (
    <View className="flex-row gap-2">
      <MinuteAxis ticks={ticks} height={PLOT_HEIGHT} />
      <View className="flex-1" onLayout={handleLayout}>
        <View aria-hidden>
          <Svg width={width} height={PLOT_HEIGHT}>
            {ticks.map((tick) => (
              <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            ))}
            {buckets.map((bucket, index) => (
              <TrendBar
                key={index}
                bucket={bucket}
                x={getX(index) ?? 0}
                width={getX.bandwidth()}
                getY={getY}
                isDimmed={selectedIndex !== null && selectedIndex !== index}
              />
            ))}
          </Svg>
          <PeriodAxis labels={buckets.map(formatAxisLabel)} columnWidth={getX.step()} />
        </View>
        <View role="radiogroup" className="absolute inset-0 flex-row">
          {buckets.map((bucket, index) => (
            <Pressable
              key={index}
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={t("calendar.dayLabel", {
                date: formatPeriod(bucket),
                duration: formatDuration(bucket.totalMinutes),
              })}
              className="flex-1 rounded-lg active:bg-foreground/5"
              onPress={() => onBarPress(index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
