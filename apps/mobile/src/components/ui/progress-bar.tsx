import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedProgress } from "~/hooks/use-animated-progress";
import { useColors } from "~/hooks/use-colors";
import type { Tone } from "~/styles/tokens";
import { FILL_COLORS } from "~/styles/tones";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ progress, tone = "accent" }: ProgressBarProps): ReactElement {
  const backgroundColor = useColors()[FILL_COLORS[tone]];
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-border">
      <Animated.View style={widthStyle}>
        <View className="h-1.5 rounded-full" style={{ backgroundColor }} />
      </Animated.View>
    </View>
  );
}
