import type { TrendUnit } from "@fukuro/core/progress";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Text } from "~/components/ui/text";

interface TrendChangeProps {
  unit: TrendUnit;
  bucketCount: number;
  changeRatio: number;
}

export function TrendChange({ unit, bucketCount, changeRatio }: TrendChangeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible className="shrink items-end gap-1">
      <Text variant="caption" weight="regular" color="foregroundSubtle" className="text-right">
        {t(`progress.trend.${unit}.comparison`, { bucketCount })}
      </Text>
      <ChangeBadge percent={Math.round(changeRatio * 100)} />
    </View>
  );
}

/** A decrease has a neutral tone: `danger` is reserved for errors. */
function ChangeBadge({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  if (percent === 0) return <Badge label={t("progress.trend.unchanged")} tone="foregroundMuted" />;

  return percent > 0 ? (
    <Badge label={t("progress.trend.increase", { percent })} tone="success" icon={TrendingUp} />
  ) : (
    <Badge
      label={t("progress.trend.decrease", { percent: -percent })}
      tone="foregroundMuted"
      icon={TrendingDown}
    />
  );
}
