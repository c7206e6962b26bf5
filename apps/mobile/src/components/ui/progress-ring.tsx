import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";

import { useAnimatedProgress } from "~/hooks/use-animated-progress";
import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  /** The centered text. It states the value, because the ring itself is decorative. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = "accent",
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  const animatedProgress = useAnimatedProgress(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap={progress > 0 ? "round" : "butt"}
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
