import { countDaysBetween, getYear, getYearMonth, type LocalDate } from "@fukuro/core/dates";
import { type ScoreSeries, selectExamCountdown } from "@fukuro/core/scores";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useLayoutWidth } from "~/hooks/use-layout-width";
import { useToday } from "~/hooks/use-today";

import { CHART_HEIGHT, type ChartInput, computeChartLayout } from "./chart-layout";
import { ScorePlot } from "./score-plot";
import { useScoreFormatters } from "./use-score-formatters";

const MAX_DAY_SPAN_WITH_DAYS = 120;
/** Within this span no month occurs twice, so the axis needs no year. */
const MAX_DAY_SPAN_WITHOUT_YEARS = 330;

export function ScoreChart({ series }: { series: ScoreSeries }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatMonth, formatMonthDay } = useFormatters();
  const scoreFormatters = useScoreFormatters();
  const { width, handleLayout } = useLayoutWidth();
  const countdown = useSelector(selectExamCountdown, useToday());

  const { test, range, latest } = series;
  const scores = series.points.map(({ record }) => record);
  const [firstScore = latest.record] = scores;
  const daySpan = countDaysBetween(firstScore.takenOn, latest.record.takenOn);

  function formatScore(score: number): string {
    return scoreFormatters.formatScore(test, score);
  }

  function formatDate(date: LocalDate): string {
    if (daySpan <= MAX_DAY_SPAN_WITH_DAYS) return formatMonthDay(date);
    const month = formatMonth(getYearMonth(date));
    if (daySpan <= MAX_DAY_SPAN_WITHOUT_YEARS) return month;
    return t("scores.chart.monthYear", { month, year: getYear(date) });
  }

  function getTarget(): ChartInput["target"] {
    if (countdown?.testKey !== series.key) return null;
    const score = countdown.target.targetScore;
    return { score, text: t("scores.chart.target", { score: formatScore(score) }) };
  }

  const target = getTarget();
  const pointLabels = scores.map(({ takenOn, score }) =>
    t("scores.chart.point", { date: formatFullDate(takenOn), score: formatScore(score) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("scores.chart.label", {
        test: scoreFormatters.formatTestName(test),
        points: (target ? [...pointLabels, target.text] : pointLabels).join("; "),
      })}
      style={{ height: CHART_HEIGHT }}
      onLayout={handleLayout}
    >
      {width > 0 && (
        <ScorePlot
          layout={computeChartLayout({ scores, range, target, width, formatScore, formatDate })}
        />
      )}
    </View>
  );
}
