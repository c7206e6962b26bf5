import { selectCoinBalance } from "@fukuro/core/rewards";
import { selectStudyTotals } from "@fukuro/core/sessions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
      <Text weight="semibold">
        {t("account.localData.summary", {
          count: sessionCount,
          duration: formatDuration(totalMinutes),
          coins,
        })}
      </Text>
    </Card>
  );
}
