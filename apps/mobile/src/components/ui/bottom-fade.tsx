import { clsx } from "clsx";
import { type ReactElement, useId } from "react";
import { View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

interface BottomFadeProps {
  /** The surface that the content fades into. */
  color: ColorToken;
  /** Sets the height and the vertical position. */
  className: string;
}

/** Fades out scrolling content where it passes under the buttons at the bottom of a screen. */
export function BottomFade({ color, className }: BottomFadeProps): ReactElement {
  const stopColor = useColors()[color];
  const gradientId = useId();

  return (
    <View aria-hidden className={clsx("pointer-events-none absolute inset-x-0", className)}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={0} />
            <Stop offset={0.45} stopColor={stopColor} stopOpacity={0.85} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
