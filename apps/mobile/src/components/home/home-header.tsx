import { selectEquippedAvatarId, selectEquippedTitleId } from "@fukuro/core/rewards";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "~/components/rewards/avatar";
import { CoinBalance } from "~/components/rewards/coin-balance";
import { ScalePressable } from "~/components/ui/scale-pressable";
import { HEADER_CLASS_NAME } from "~/components/ui/screen-header";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

function openRewards(): void {
  router.navigate("/rewards");
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const avatarId = useSelector(selectEquippedAvatarId);
  const titleId = useSelector(selectEquippedTitleId);

  return (
    <View className={HEADER_CLASS_NAME}>
      <ScalePressable
        aria-label={t("home.avatarLabel", { name: t(`catalog.avatars.${avatarId}`) })}
        onPress={openRewards}
      >
        <Avatar avatarId={avatarId} size={44} />
      </ScalePressable>
      <View className="ml-1 flex-1">
        <Text role="heading" weight="semibold" maxFontSizeMultiplier={1.4}>
          {titleId ? t(`catalog.titles.${titleId}.name`) : t("home.welcome")}
        </Text>
        <Text variant="secondary" color="foregroundMuted" maxFontSizeMultiplier={1.4}>
          {formatLongDate(today)}
        </Text>
      </View>
      <CoinBalance onPress={openRewards} />
    </View>
  );
}
