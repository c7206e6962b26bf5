import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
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

interface CelebrationHeaderProps {
  icon: ReactNode;
  title: string;
  message: string;
}

export function CelebrationHeader({ icon, title, message }: CelebrationHeaderProps): ReactElement {
  const scale = useSharedValue(INITIAL_ICON_SCALE);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withDelay(ICON_DELAY_MS, withSpring(1, SPRING_CONFIG))), [scale]);

  return (
    <View className="gap-1">
      <Animated.View style={iconStyle}>
        <View className="my-2 size-20 items-center justify-center self-center rounded-full bg-coinFill/15">
          {icon}
        </View>
      </Animated.View>
      <Text role="heading" variant="title" color="coin" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" color="foregroundMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
