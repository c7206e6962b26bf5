import type { LocalDate } from "@fukuro/core/dates";
import { selectLogDay } from "@fukuro/core/sessions";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SessionRow } from "~/components/log/session-row";
import { openSessionForm } from "~/components/sessions/session-route";
import { Button } from "~/components/ui/button";
import { ListCard } from "~/components/ui/list-card";
import { Sheet, useSheet } from "~/components/ui/sheet";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

interface DaySessionsSheetProps {
  date: LocalDate;
  onDismiss: () => void;
}

export function DaySessionsSheet({ date, onDismiss }: DaySessionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate } = useFormatters();
  const today = useToday();
  const sheet = useSheet(onDismiss);
  const day = useSelector(selectLogDay, date);
  const subtitle = day
    ? t("progress.day.summary", {
        count: day.entries.length,
        duration: formatDuration(day.totalMinutes),
      })
    : t("progress.day.empty");

  return (
    <Sheet controller={sheet} title={formatLongDate(date)} subtitle={subtitle}>
      {day && (
        <ListCard surface="muted">
          {day.entries.map((entry) => (
            <SessionRow
              key={entry.session.id}
              entry={entry}
              onPress={() => sheet.close(() => openSessionForm({ id: entry.session.id }))}
            />
          ))}
        </ListCard>
      )}
      {date <= today && (
        <Button
          label={t("sessions.add")}
          icon={Plus}
          onPress={() => sheet.close(() => openSessionForm({ studyDate: date }))}
        />
      )}
    </Sheet>
  );
}
