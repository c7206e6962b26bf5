import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import type { ColorToken } from "~/styles/tokens";

import { CoinIcon } from "./coin-icon";

interface CoinAmountProps {
  amount: number;
  color?: ColorToken;
}

export function CoinAmount({ amount, color = "coin" }: CoinAmountProps): ReactElement {
  const { formatNumber } = useFormatters();

  return (
    <View className="flex-row items-center gap-1">
      <CoinIcon size={15} />
      <Text variant="secondary" weight="semibold" color={color}>
        {formatNumber(amount)}
      </Text>
    </View>
  );
}
