import { type DerivedValue, useDerivedValue, withSpring } from "react-native-reanimated";

import { SPRING_CONFIG } from "~/styles/tokens";

/** Returns a value that animates to `progress`, clamped to the range 0 to 1. */
export function useAnimatedProgress(progress: number): DerivedValue<number> {
  const clampedProgress = Math.min(1, Math.max(0, progress));
  return useDerivedValue(() =>
    withSpring(clampedProgress, { ...SPRING_CONFIG, overshootClamping: true }),
  );
}
