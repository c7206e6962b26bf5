import type { ScoreSeries } from "@fukuro/core/scores";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";

import { ScoreChangeBadge } from "./score-change-badge";
import { ScoreChart } from "./score-chart";
import { useScoreFormatters } from "./use-score-formatters";

/** The latest score of a test, above its graph. */
export function ScoreTrendCard({ series }: { series: ScoreSeries }): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useScoreFormatters();
  const { test, range, points, latest } = series;

  return (
    <Card>
      <View accessible>
        <View className="min-h-6 flex-row items-center gap-3">
          <Text variant="label" color="foregroundSubtle">
            {t("scores.latest")}
          </Text>
          <View className="flex-1 flex-row flex-wrap justify-end gap-1.5">
            {latest.cefrLevel && (
              <Badge label={t("scores.cefrLevel", { level: latest.cefrLevel })} />
            )}
            <ScoreChangeBadge change={latest.change} />
          </View>
        </View>
        <Text variant="hero">
          {formatScore(test, latest.record.score)}
          {/* The range of a custom test is only an input limit. */}
          {test.testType !== "other" && (
            <Text variant="unit" weight="medium" color="foregroundSubtle">
              {` / ${formatScore(test, range.max)}`}
            </Text>
          )}
        </Text>
      </View>
      {points.length > 1 ? (
        <ScoreChart series={series} />
      ) : (
        <View className="mt-3 items-center gap-2 rounded-field border border-dashed border-borderStrong px-4 py-8">
          <Icon icon={ChartLine} size={24} color="accent" />
          <Text variant="secondary" color="foregroundMuted" className="text-center">
            {t("scores.chart.tooFewScores")}
          </Text>
        </View>
      )}
    </Card>
  );
}
