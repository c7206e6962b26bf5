import type { ScoreSeries } from "@fukuro/core/scores";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { estimateTextWidth } from "~/lib/text-width";
import { TYPE_SCALE } from "~/styles/tokens";

import { ScoreRow } from "./score-row";
import { useScoreFormatters } from "./use-score-formatters";

export function ScoreHistory({ series }: { series: ScoreSeries }): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useScoreFormatters();
  const { test, points, bestScore } = series;
  const bestScoreText = t("scores.history.best", { score: formatScore(test, bestScore) });
  const scoreWidths = points.map(({ record }) =>
    estimateTextWidth(formatScore(test, record.score), TYPE_SCALE.heading.fontSize),
  );
  const scoreColumnWidth = Math.max(...scoreWidths);

  return (
    <Section
      title={t("scores.history.title")}
      detail={points.length > 1 ? bestScoreText : undefined}
    >
      <ListCard>
        {[...points].reverse().map((point) => (
          <ScoreRow key={point.record.id} point={point} scoreColumnWidth={scoreColumnWidth} />
        ))}
      </ListCard>
    </Section>
  );
}
