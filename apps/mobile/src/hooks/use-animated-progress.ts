import { type DerivedValue, useDerivedValue, withSpring } from "react-native-reanimated";

import { clampNumber } from "~/lib/numbers";
import { SPRING_CONFIG } from "~/styles/tokens";

/** Returns a value that animates to `progress`, clamped to the range 0 to 1. */
export function useAnimatedProgress(progress: number): DerivedValue<number> {
  const clampedProgress = clampNumber(progress, 0, 1);
  return useDerivedValue(() =>
    withSpring(clampedProgress, { ...SPRING_CONFIG, overshootClamping: true }),
  );
}
