import { selectExamCountdown, selectScoreSeries } from "@fukuro/core/scores";
import { router } from "expo-router";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { useSelector } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";

import { useScoreFormatters } from "./use-score-formatters";

/** Opens Scores, and sums it up with the latest score and the days to the exam. */
export function ScoresLinkCard(): ReactElement {
  const { t } = useTranslation();
  const { formatResult, formatTestName } = useScoreFormatters();
  const [latestSeries] = useSelector(selectScoreSeries);
  const countdown = useSelector(selectExamCountdown, useToday());

  function getSummary(): string {
    const result = latestSeries && formatResult(latestSeries.latest.record);
    if (!countdown || countdown.remainingDays < 0) return result ?? t("scores.link.empty");

    const { target, testKey, remainingDays } = countdown;
    const examSummary =
      remainingDays === 0
        ? t("scores.link.examToday")
        : t("scores.link.examIn", { count: remainingDays });
    const subject = latestSeries?.key === testKey ? result : formatTestName(target);
    return `${subject} · ${examSummary}`;
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={TrendingUp} tone="success" />}
        title={t("scores.title")}
        subtitle={getSummary()}
        hasChevron
        onPress={() => router.navigate("/scores")}
      />
    </ListCard>
  );
}
