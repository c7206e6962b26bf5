import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { playSelectionHaptic } from "~/lib/haptics";
import type { Tone } from "~/styles/tokens";
import { TINT_CLASS_NAMES } from "~/styles/tones";

import { Icon } from "./icon";
import { Text } from "./text";

interface SwipeRowProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onSwipe: () => void;
  children: ReactNode;
}

/**
 * Calls `onSwipe` when the row is swiped to the left, and springs back. The action must also be
 * reachable by a tap, because a swipe is neither visible nor available to screen readers.
 */
export function SwipeRow({ label, icon, tone, onSwipe, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        playSelectionHaptic();
        onSwipe();
      }}
      renderRightActions={() => (
        <View
          aria-hidden
          className={clsx(
            "min-w-24 items-center justify-center gap-1 px-3",
            TINT_CLASS_NAMES[tone],
          )}
        >
          <Icon icon={icon} color={tone} />
          <Text variant="caption" weight="semibold" color={tone}>
            {label}
          </Text>
        </View>
      )}
    >
      <View className="bg-card">{children}</View>
    </Swipeable>
  );
}
