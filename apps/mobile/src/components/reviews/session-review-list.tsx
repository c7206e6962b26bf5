import { type ReviewState, selectSessionReviews } from "@fukuro/core/reviews";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Field } from "~/components/ui/field";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useIsCompact } from "~/hooks/use-is-compact";
import { useToday } from "~/hooks/use-today";
import type { Tone } from "~/styles/tokens";

const STATE_TONES: Record<ReviewState, Tone> = {
  upcoming: "foregroundMuted",
  due: "accent",
  done: "success",
  skipped: "foregroundMuted",
};

export function SessionReviewList({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatters();
  const isCompact = useIsCompact();
  const reviews = useSelector(selectSessionReviews, sessionId, useToday());
  if (reviews.length === 0) return null;

  return (
    <Field label={t("reviews.schedule")}>
      <ListCard surface="muted">
        {reviews.map(({ task, state }) => (
          <ListRow
            key={task.id}
            title={formatDayLabel(task.dueDate)}
            titleWeight="medium"
            leading={
              <Text
                variant={isCompact ? "caption" : "secondary"}
                color="foregroundSubtle"
                isTabular
              >
                {t("reviews.stage", { stage: task.stage })}
              </Text>
            }
            trailing={<Badge label={t(`reviews.states.${state}`)} tone={STATE_TONES[state]} />}
          />
        ))}
      </ListCard>
    </Field>
  );
}
