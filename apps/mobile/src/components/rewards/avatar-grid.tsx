import { type AvatarId, selectAvatars } from "@fukuro/core/rewards";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useSelector } from "~/hooks/use-client";
import { useHasLargeText } from "~/hooks/use-has-large-text";

import { AvatarSheet } from "./avatar-sheet";
import { AvatarTile } from "./avatar-tile";

export function AvatarGrid(): ReactElement {
  const avatars = useSelector(selectAvatars);
  const hasLargeText = useHasLargeText();
  const [openAvatarId, setOpenAvatarId] = useState<AvatarId | null>(null);
  const openAvatar = avatars.find(({ id }) => id === openAvatarId);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {avatars.map((avatar) => (
        <View key={avatar.id} className={clsx("p-1", hasLargeText ? "w-1/2" : "w-1/3")}>
          <AvatarTile avatar={avatar} onPress={() => setOpenAvatarId(avatar.id)} />
        </View>
      ))}
      {openAvatar && <AvatarSheet avatar={openAvatar} onDismiss={() => setOpenAvatarId(null)} />}
    </View>
  );
}
