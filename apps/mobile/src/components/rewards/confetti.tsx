import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "~/hooks/use-colors";
import { FILL_COLORS } from "~/styles/tones";

const BURST_CONFIG = { duration: 700, easing: Easing.out(Easing.exp) };

/** Each piece's final offset from the center, in points, and its final rotation. */
const PIECES = [
  { x: -78, y: -70, degrees: -220, tone: "coin", className: "h-3.5 w-1.5 rounded-sm" },
  { x: -126, y: -56, degrees: -160, tone: "info", className: "size-2 rounded-sm" },
  { x: -98, y: -30, degrees: 0, tone: "danger", className: "size-2 rounded-full" },
  { x: -134, y: -6, degrees: -260, tone: "accent", className: "h-4 w-1.5 rounded-sm" },
  { x: -100, y: 20, degrees: -225, tone: "coin", className: "size-2.5 rounded-sm" },
  { x: -128, y: 48, degrees: 0, tone: "coin", className: "size-1.5 rounded-full" },
  { x: -86, y: 62, degrees: -310, tone: "success", className: "h-3.5 w-1.5 rounded-sm" },
  { x: 72, y: -74, degrees: 0, tone: "success", className: "size-2 rounded-full" },
  { x: 118, y: -62, degrees: 230, tone: "danger", className: "h-4 w-1.5 rounded-sm" },
  { x: 96, y: -28, degrees: 225, tone: "coin", className: "size-2.5 rounded-sm" },
  { x: 136, y: -12, degrees: 0, tone: "accent", className: "size-1.5 rounded-full" },
  { x: 104, y: 20, degrees: 290, tone: "info", className: "h-3.5 w-1.5 rounded-sm" },
  { x: 130, y: 52, degrees: 320, tone: "coin", className: "h-3 w-1.5 rounded-sm" },
  { x: 82, y: 64, degrees: 200, tone: "accent", className: "size-2 rounded-sm" },
] as const;

/** Bursts once from the center of its parent, and stays. With Reduce Motion it appears in place. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST_CONFIG)), [progress]);

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}

type ConfettiPieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function ConfettiPiece({
  x,
  y,
  degrees,
  tone,
  className,
  progress,
}: ConfettiPieceProps): ReactElement {
  const backgroundColor = useColors()[FILL_COLORS[tone]];
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));

  return (
    <View className="absolute">
      <Animated.View style={style}>
        <View className={className} style={{ backgroundColor }} />
      </Animated.View>
    </View>
  );
}
