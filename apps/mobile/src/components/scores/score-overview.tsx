import { selectScoreSeries, selectSeriesOrLatest } from "@fukuro/core/scores";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { EmptyState } from "~/components/ui/empty-state";
import { FilterBar } from "~/components/ui/filter-bar";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";

import { ExamCountdownCard } from "./exam-countdown-card";
import { ExamTargetPrompt } from "./exam-target-prompt";
import { ScoreHistory } from "./score-history";
import { openScoreForm, type TestRouteParams } from "./score-routes";
import { ScoreTrendCard } from "./score-trend-card";
import { useScoreFormatters } from "./use-score-formatters";

export function ScoreOverview({ testKey }: TestRouteParams): ReactElement {
  const { t } = useTranslation();
  const { formatTestName } = useScoreFormatters();
  const seriesList = useSelector(selectScoreSeries);
  const series = useSelector(selectSeriesOrLatest, testKey);
  const examCard = (
    <ExamCountdownCard
      shownTestKey={series?.key}
      fallback={<ExamTargetPrompt testKey={testKey} />}
    />
  );

  if (!series) {
    return (
      <>
        <EmptyState
          icon={TrendingUp}
          tone="success"
          title={t("scores.empty.title")}
          message={t("scores.empty.message")}
        >
          <Button
            label={t("scores.empty.add")}
            icon={Plus}
            shape="pill"
            onPress={() => openScoreForm()}
          />
        </EmptyState>
        {examCard}
      </>
    );
  }

  return (
    <>
      {seriesList.length > 1 ? (
        <FilterBar
          options={seriesList.map(({ key, test }) => ({ value: key, label: formatTestName(test) }))}
          value={series.key}
          onChange={(key) => router.setParams({ testKey: key })}
        />
      ) : (
        <Text role="heading" variant="heading">
          {formatTestName(series.test)}
        </Text>
      )}
      <ScoreTrendCard series={series} />
      {examCard}
      <ScoreHistory series={series} />
    </>
  );
}
