import type { TrendBucket } from "@fukuro/core/progress";
import type { ReactElement } from "react";
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated";
import { G, Rect } from "react-native-svg";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { useColors } from "~/hooks/use-colors";
import { SPRING_CONFIG } from "~/styles/tokens";
import { FILL_COLORS } from "~/styles/tones";

import { stackSegments } from "./trend-layout";

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 1.5;
const CORNER_RADIUS = 4;
const DIMMED_OPACITY = 0.25;
/** An overshoot could give a shrinking segment a negative height. */
const SEGMENT_SPRING_CONFIG = { ...SPRING_CONFIG, overshootClamping: true };

interface TrendBarProps {
  bucket: TrendBucket;
  x: number;
  width: number;
  getY: (minutes: number) => number;
  isDimmed: boolean;
}

export function TrendBar({ bucket, x, width, getY, isDimmed }: TrendBarProps): ReactElement {
  const colors = useColors();

  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      {stackSegments(bucket.minutesByType).map(({ type, startMinutes, endMinutes }) => (
        <SegmentRect
          key={type}
          x={x}
          y={getY(endMinutes)}
          width={width}
          height={Math.max(MIN_SEGMENT_HEIGHT, getY(startMinutes) - getY(endMinutes) - SEGMENT_GAP)}
          fill={colors[FILL_COLORS[MATERIAL_APPEARANCE[type].tone]]}
        />
      ))}
    </G>
  );
}

interface SegmentRectProps {
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
}

function SegmentRect({ y, height, ...props }: SegmentRectProps): ReactElement {
  const animatedY = useDerivedValue(() => withSpring(y, SEGMENT_SPRING_CONFIG));
  const animatedHeight = useDerivedValue(() => withSpring(height, SEGMENT_SPRING_CONFIG));
  const animatedProps = useAnimatedProps(() => ({
    y: animatedY.get(),
    height: animatedHeight.get(),
  }));

  return (
    <AnimatedRect
      {...props}
      rx={Math.min(CORNER_RADIUS, height / 2)}
      animatedProps={animatedProps}
    />
  );
}
