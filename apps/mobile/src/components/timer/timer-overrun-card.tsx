import { SESSION_MINUTES_RANGE } from "@fukuro/core/sessions";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { useFormatters } from "~/hooks/use-formatters";

/** Asks for a correction if the timer measured more `minutes` than a session can have. */
export function TimerOverrunCard({ minutes }: { minutes: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { max } = SESSION_MINUTES_RANGE;

  return minutes > max ? (
    <ListCard surface="muted">
      <ListRow
        title={t("timer.overrun.title")}
        subtitle={t("timer.overrun.message", { duration: formatDuration(minutes), max })}
        leading={<IconTile icon={Timer} tone="coin" />}
      />
    </ListCard>
  ) : null;
}
