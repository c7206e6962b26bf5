import { selectCoinBalance } from "@fukuro/core/rewards";
import { selectStudyTotals } from "@fukuro/core/sessions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

/** What a restore or a deletion is about to remove. */
export function LocalDataSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { sessionCount, totalMinutes } = useSelector(selectStudyTotals);
  const coins = useSelector(selectCoinBalance);

  return (
    <Card accessible surface="muted" className="gap-0.5">
      <Text variant="caption" color="foregroundMuted">
        {t("account.localData.label")}
      </Text>
      {/* Separate texts wrap between the figures, where one Japanese text would break anywhere. */}
      <View className="flex-row flex-wrap gap-x-1">
        <Text weight="semibold">{t("account.localData.sessions", { count: sessionCount })} ·</Text>
        <Text weight="semibold">{formatDuration(totalMinutes)} ·</Text>
        <Text weight="semibold">{t("account.localData.coins", { coins })}</Text>
      </View>
    </Card>
  );
}
