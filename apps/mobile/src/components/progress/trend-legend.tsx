import type { TrendBucket } from "@fukuro/core/progress";
import type { MaterialType } from "@fukuro/core/records";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { FILL_COLORS } from "~/styles/tones";

import { LegendItem } from "./legend-item";

interface TrendLegendProps {
  materialTypes: readonly MaterialType[];
  /** Limits the legend to this bucket's types, and adds their minutes. */
  selectedBucket?: TrendBucket;
}

export function TrendLegend({ materialTypes, selectedBucket }: TrendLegendProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const types = materialTypes.filter((type) => selectedBucket?.minutesByType[type] !== 0);

  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {types.map((type) => (
        <LegendItem
          key={type}
          color={FILL_COLORS[MATERIAL_APPEARANCE[type].tone]}
          label={t(`materials.types.${type}`)}
          value={selectedBucket && formatDuration(selectedBucket.minutesByType[type])}
        />
      ))}
      {types.length === 0 && (
        <Text variant="caption" weight="regular" color="foregroundMuted" className="shrink">
          {t("progress.trend.empty")}
        </Text>
      )}
    </View>
  );
}
