import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { PRESSED_SCALE, SPRING_CONFIG } from "~/styles/tokens";

export type ScalePressableProps = Omit<PressableProps, "style" | "onPressIn" | "onPressOut">;

/** A pressable that shrinks while pressed. To make it grow in a row, wrap it in a `flex-1` view. */
export function ScalePressable(props: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[{ maxWidth: "100%" }, animatedStyle]}>
      <Pressable
        role="button"
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
        onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
        {...props}
      />
    </Animated.View>
  );
}
