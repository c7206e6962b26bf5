import type { AvatarId } from "@fukuro/core/rewards";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useIsCompact } from "~/hooks/use-is-compact";
import { SPRING_CONFIG } from "~/styles/tokens";

import { Avatar } from "./avatar";
import { Confetti } from "./confetti";

const AVATAR_SIZE = 152;
const COMPACT_AVATAR_SIZE = 128;
const BOUNCE_START_SCALE = 0.8;
const SHRINK_DURATION_MS = 90;

interface AvatarPreviewProps {
  avatarId: AvatarId;
  /** When it becomes true, the avatar bounces once and confetti bursts from behind it. */
  isCelebrating: boolean;
}

export function AvatarPreview({ avatarId, isCelebrating }: AvatarPreviewProps): ReactElement {
  const size = useIsCompact() ? COMPACT_AVATAR_SIZE : AVATAR_SIZE;
  const scale = useSharedValue(1);
  const avatarStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isCelebrating) return;
    const shrink = withTiming(BOUNCE_START_SCALE, { duration: SHRINK_DURATION_MS });
    scale.set(withSequence(shrink, withSpring(1, SPRING_CONFIG)));
  }, [isCelebrating, scale]);

  return (
    <View className="mt-2 items-center justify-center">
      {isCelebrating && <Confetti />}
      <Animated.View style={avatarStyle}>
        <Avatar avatarId={avatarId} size={size} />
      </Animated.View>
    </View>
  );
}
