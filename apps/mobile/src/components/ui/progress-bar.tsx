import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedProgress } from "~/hooks/use-animated-progress";
import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ progress, color = "accent" }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-border">
      <Animated.View style={widthStyle}>
        <View className="h-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />
      </Animated.View>
    </View>
  );
}
