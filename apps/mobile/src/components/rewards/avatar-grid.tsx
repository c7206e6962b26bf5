import { type AvatarId, selectAvatars } from "@fukuro/core/rewards";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useSelector } from "~/hooks/use-client";

import { AvatarSheet } from "./avatar-sheet";
import { AvatarTile } from "./avatar-tile";

/** Above this system text scale, a tile's status no longer fits a third of a small phone. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

export function AvatarGrid(): ReactElement {
  const avatars = useSelector(selectAvatars);
  const { fontScale } = useWindowDimensions();
  const [openAvatarId, setOpenAvatarId] = useState<AvatarId | null>(null);
  const openAvatar = avatars.find(({ id }) => id === openAvatarId);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {avatars.map((avatar) => (
        <View
          key={avatar.id}
          className={clsx("p-1", fontScale > MAX_THREE_COLUMN_FONT_SCALE ? "w-1/2" : "w-1/3")}
        >
          <AvatarTile avatar={avatar} onPress={() => setOpenAvatarId(avatar.id)} />
        </View>
      ))}
      {openAvatar && <AvatarSheet avatar={openAvatar} onDismiss={() => setOpenAvatarId(null)} />}
    </View>
  );
}
