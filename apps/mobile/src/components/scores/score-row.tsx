import { MINUTES_PER_HOUR } from "@fukuro/core/dates";
import type { ScorePoint } from "@fukuro/core/scores";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotBackedUpMark } from "~/components/shell/not-backed-up-mark";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";

import { ScoreChangeBadge } from "./score-change-badge";
import { openScoreForm } from "./score-routes";
import { useScoreFormatters } from "./use-score-formatters";

/** From ten hours on, a duration is shown in whole hours. */
function roundLongDuration(minutes: number): number {
  const hours = minutes / MINUTES_PER_HOUR;
  return hours < 10 ? minutes : Math.round(hours) * MINUTES_PER_HOUR;
}

interface ScoreRowProps {
  point: ScorePoint;
  /** The width of the list's longest score, which aligns the dates. */
  scoreColumnWidth: number;
}

export function ScoreRow({ point, scoreColumnWidth }: ScoreRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatFullDate } = useFormatters();
  const { formatScore } = useScoreFormatters();
  const { record, change, minutesSincePrevious } = point;

  function getCaption(): string | null {
    if (change === null) return t("scores.history.firstAttempt");
    if (!minutesSincePrevious) return null;
    const duration = formatDuration(roundLongDuration(minutesSincePrevious));
    return t("scores.history.studied", { duration });
  }

  const caption = getCaption();

  return (
    <ListRow
      leading={
        <View className="mr-1" style={{ minWidth: scoreColumnWidth }}>
          <Text variant="heading" isTabular>
            {formatScore(record, record.score)}
          </Text>
        </View>
      }
      title={formatFullDate(record.takenOn)}
      titleWeight="medium"
      subtitle={record.note}
      numberOfLines={2}
      trailing={<ScoreChangeBadge change={change} />}
      onPress={() => openScoreForm({ id: record.id })}
    >
      {caption ? (
        <Text variant="caption" weight="regular" color="foregroundSubtle" className="mt-0.5">
          {caption}
        </Text>
      ) : null}
      <NotBackedUpMark entity="scoreRecord" id={record.id} />
    </ListRow>
  );
}
