import { clsx } from "clsx";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

import { Text } from "~/components/ui/text";
import { SPRING_CONFIG } from "~/styles/tokens";

const INITIAL_ICON_SCALE = 0.5;
/** About as long as the sheet takes to slide in. */
const ICON_DELAY_MS = 250;
/** In a shorter window, an icon above the text would push the sheet's button out of view. */
const MIN_STACKED_WINDOW_HEIGHT = 640;

interface CelebrationHeaderProps {
  icon: ReactNode;
  title: string;
  message: string;
}

export function CelebrationHeader({ icon, title, message }: CelebrationHeaderProps): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  const textClassName = isStacked ? "text-center" : "text-left";
  const scale = useSharedValue(INITIAL_ICON_SCALE);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withDelay(ICON_DELAY_MS, withSpring(1, SPRING_CONFIG))), [scale]);

  return (
    <View className={clsx("gap-3", isStacked ? "pt-2" : "flex-row items-center")}>
      <Animated.View style={iconStyle}>
        <View className="size-20 items-center justify-center self-center rounded-full bg-coinFill/15">
          {icon}
        </View>
      </Animated.View>
      <View className={isStacked ? "gap-1" : "flex-1"}>
        <Text role="heading" variant="title" color="coin" className={textClassName}>
          {title}
        </Text>
        <Text variant="secondary" color="foregroundMuted" className={textClassName}>
          {message}
        </Text>
      </View>
    </View>
  );
}
