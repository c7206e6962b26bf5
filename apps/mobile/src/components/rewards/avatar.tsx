import type { AvatarId } from "@fukuro/core/rewards";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AVATAR_IMAGES } from "./avatar-images";

export function Avatar({ avatarId, size }: { avatarId: AvatarId; size: number }): ReactElement {
  const AvatarImage = AVATAR_IMAGES[avatarId];
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <AvatarImage width={size} height={size} />
    </View>
  );
}
