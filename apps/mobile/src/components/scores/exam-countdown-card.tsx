import { type ExamCountdown, selectExamCountdown } from "@fukuro/core/scores";
import Flag from "lucide-react-native/icons/flag";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { openExamTargetForm, openScoreForm } from "./score-routes";
import { useRemoveExamTarget } from "./use-remove-exam-target";
import { useScoreFormatters } from "./use-score-formatters";

interface ExamCountdownCardProps {
  /** The test whose graph is above the card, if any. */
  shownTestKey?: string;
  /** Shown while there is no exam target. */
  fallback?: ReactElement | null;
}

/** Counts down to the exam. From the exam's date on, it offers to record the score. */
export function ExamCountdownCard({
  shownTestKey,
  fallback = null,
}: ExamCountdownCardProps): ReactElement | null {
  const countdown = useSelector(selectExamCountdown, useToday());
  if (!countdown) return fallback;

  return (
    <ListCard>
      {countdown.remainingDays > 0 ? (
        <UpcomingExamRow countdown={countdown} shownTestKey={shownTestKey} />
      ) : (
        <RecordScoreRow countdown={countdown} />
      )}
    </ListCard>
  );
}

interface UpcomingExamRowProps {
  countdown: ExamCountdown;
  shownTestKey?: string;
}

function UpcomingExamRow({ countdown, shownTestKey }: UpcomingExamRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { formatScore, formatTestName } = useScoreFormatters();
  const { target, testKey, remainingDays, remainingPoints } = countdown;

  function getDetail(): string {
    // Under another test's graph, the points to go would seem to belong to that test.
    if (shownTestKey && shownTestKey !== testKey) return formatTestName(target);
    if (remainingPoints === null) {
      return t("scores.chart.target", { score: formatScore(target, target.targetScore) });
    }
    if (remainingPoints === 0) return t("scores.exam.reached");
    return t("scores.exam.remainingPoints", {
      count: remainingPoints,
      points: formatNumber(remainingPoints),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={Flag} tone="coin" />}
      title={t("scores.exam.remainingDays", { count: remainingDays })}
      subtitle={`${formatDate(target.examDate)} · ${getDetail()}`}
      hasChevron
      onPress={() => openExamTargetForm()}
    />
  );
}

function RecordScoreRow({ countdown }: { countdown: ExamCountdown }): ReactElement {
  const { t } = useTranslation();
  const { formatTestName } = useScoreFormatters();
  const removeExamTarget = useRemoveExamTarget();
  const { target, testKey, remainingDays } = countdown;

  return (
    <ListRow
      leading={<IconTile icon={Flag} tone="coin" />}
      title={remainingDays === 0 ? t("scores.exam.today") : t("scores.exam.over")}
      subtitle={t("scores.exam.recordScore", { test: formatTestName(target) })}
      subtitleColor="accent"
      action={
        <View className="-mx-3">
          <IconButton
            icon={X}
            variant="ghost"
            label={t("scores.exam.dismiss")}
            onPress={() => removeExamTarget(target)}
          />
        </View>
      }
      onPress={() => openScoreForm({ testKey })}
    />
  );
}
