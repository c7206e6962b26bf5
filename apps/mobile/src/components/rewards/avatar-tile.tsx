import type { AvatarItem } from "@fukuro/core/rewards";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { ScalePressable } from "~/components/ui/scale-pressable";
import { Text } from "~/components/ui/text";
import { useIsCompact } from "~/hooks/use-is-compact";

import { Avatar } from "./avatar";
import { CoinAmount } from "./coin-amount";

interface AvatarTileProps {
  avatar: AvatarItem;
  onPress: () => void;
}

export function AvatarTile({ avatar, onPress }: AvatarTileProps): ReactElement {
  const { t } = useTranslation();
  const textVariant = useIsCompact() ? "caption" : "secondary";
  const { id, price, isOwned, isEquipped, missingCoins } = avatar;
  const name = t(`catalog.avatars.${id}`);
  const ownedStatus = isEquipped ? t("rewards.equipped") : t("rewards.avatars.owned");
  const status = isOwned ? ownedStatus : t("rewards.avatars.price", { price });

  return (
    <ScalePressable
      aria-label={t("rewards.avatars.label", { name, status })}
      className={clsx(
        "items-center rounded-card border bg-card pb-2.5 pt-3",
        isEquipped ? "border-accent" : "border-border",
      )}
      onPress={onPress}
    >
      <Avatar avatarId={id} size={68} />
      <Text
        variant={textVariant}
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="mt-2"
      >
        {name}
      </Text>
      {isOwned ? (
        <View className="min-h-5 flex-row items-center gap-1">
          {isEquipped && <Icon icon={Check} size={14} color="accent" />}
          <Text
            variant={textVariant}
            weight={isEquipped ? "semibold" : "regular"}
            color={isEquipped ? "accent" : "foregroundMuted"}
          >
            {ownedStatus}
          </Text>
        </View>
      ) : (
        <CoinAmount amount={price} color={missingCoins > 0 ? "foregroundSubtle" : "coin"} />
      )}
    </ScalePressable>
  );
}
