import type { ReactElement } from "react";
import { View } from "react-native";

import Coin from "../../../assets/brand/coin.svg";

export function CoinIcon({ size = 18 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Coin width={size} height={size} />
    </View>
  );
}
