import { selectCoinBalance } from "@fukuro/core/rewards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScalePressable } from "~/components/ui/scale-pressable";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

import { CoinIcon } from "./coin-icon";

export function CoinBalance({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const balance = formatNumber(useSelector(selectCoinBalance));

  return (
    <ScalePressable
      aria-label={t("common.coinBalance", { balance })}
      className="py-1"
      onPress={onPress}
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-muted pl-2.5 pr-3">
        <CoinIcon />
        <Text weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
          {balance}
        </Text>
      </View>
    </ScalePressable>
  );
}
