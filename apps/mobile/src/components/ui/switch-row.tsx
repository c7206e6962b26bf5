import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { playSelectionHaptic } from "~/lib/haptics";
import { SPRING_CONFIG } from "~/styles/tokens";

import { ListRow, type ListRowProps } from "./list-row";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "titleWeight" | "subtitle" | "subtitleColor" | "leading"
> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch as a whole, so its label is part of the touch target. */
export function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      trailing={
        <View
          className={clsx(
            "w-[50px] items-start rounded-full p-0.5",
            value ? "bg-heatmap3" : "bg-borderStrong",
            disabled && "opacity-40",
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="size-[26px] rounded-full bg-white" />
          </Animated.View>
        </View>
      }
    />
  );
}
