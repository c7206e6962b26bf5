import { REVIEW_COINS, selectCoinBalance, SESSION_COINS } from "@fukuro/core/rewards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

import { CoinAmount } from "./coin-amount";

/** The balance that remains after paying `pendingCost`, which is 0 once the purchase is made. */
export function BalanceCard({ pendingCost }: { pendingCost: number }): ReactElement {
  const { t } = useTranslation();
  const balance = useSelector(selectCoinBalance);

  return (
    <Card accessible surface="muted" className="flex-row items-center gap-3">
      <Text variant="secondary" color="foregroundMuted" className="flex-1">
        {pendingCost > 0 ? t("rewards.purchase.balanceAfter") : t("rewards.purchase.balance")}
      </Text>
      <CoinAmount amount={balance - pendingCost} color="foreground" />
    </Card>
  );
}

interface MissingCoinsCardProps {
  price: number;
  missingCoins: number;
}

export function MissingCoinsCard({ price, missingCoins }: MissingCoinsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const balance = price - missingCoins;

  return (
    <Card accessible surface="muted" className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {t("rewards.purchase.missingCoins", { missingCoins })}
        </Text>
        <Text variant="secondary" color="foregroundMuted">
          {`${formatNumber(balance)} / ${formatNumber(price)}`}
        </Text>
      </View>
      <ProgressBar progress={balance / price} tone="coin" />
      <Text variant="secondary" color="foregroundMuted">
        {t("rewards.earningRule", { sessionCoins: SESSION_COINS, reviewCoins: REVIEW_COINS })}
      </Text>
    </Card>
  );
}
