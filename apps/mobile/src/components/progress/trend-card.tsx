import {
  selectDefaultTrendUnit,
  selectStudyTrend,
  TREND_UNITS,
  type TrendUnit,
} from "@fukuro/core/progress";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useServices } from "~/hooks/use-services";
import { useToday } from "~/hooks/use-today";
import { playSelectionHaptic } from "~/lib/haptics";

import { Figure } from "./figure";
import { TrendChange } from "./trend-change";
import { TrendChart } from "./trend-chart";
import { TrendLegend } from "./trend-legend";
import { useBucketLabels } from "./use-bucket-labels";

export function TrendCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const today = useToday();
  const firstWeekday = useServices().getFirstWeekday();
  const [unit, setUnit] = useState(useSelector(selectDefaultTrendUnit, today));
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { formatPeriod } = useBucketLabels(unit);
  const trend = useSelector(selectStudyTrend, unit, today, firstWeekday);
  const { buckets, materialTypes, averageMinutes, changeRatio } = trend;
  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex];

  function handleUnitChange(nextUnit: TrendUnit): void {
    setUnit(nextUnit);
    setSelectedIndex(null);
  }

  function handleBarPress(index: number): void {
    playSelectionHaptic();
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  return (
    <Card className="gap-3">
      <SegmentedControl
        options={TREND_UNITS.map((value) => ({ value, label: t(`progress.trend.${value}.name`) }))}
        value={unit}
        onChange={handleUnitChange}
      />
      <View className="flex-row justify-between gap-2">
        <View accessible role="group" className="shrink">
          <Text variant="caption" color="foregroundSubtle">
            {selectedBucket ? formatPeriod(selectedBucket) : t(`progress.trend.${unit}.average`)}
          </Text>
          <Figure value={formatDuration(selectedBucket?.totalMinutes ?? averageMinutes)} />
        </View>
        {!selectedBucket && changeRatio !== null && (
          <TrendChange unit={unit} bucketCount={buckets.length} changeRatio={changeRatio} />
        )}
      </View>
      <TrendChart
        unit={unit}
        buckets={buckets}
        selectedIndex={selectedIndex}
        onBarPress={handleBarPress}
      />
      <TrendLegend materialTypes={materialTypes} selectedBucket={selectedBucket} />
    </Card>
  );
}
