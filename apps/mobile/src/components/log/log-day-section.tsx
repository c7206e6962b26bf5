import type { StudySession } from "@fukuro/core/records";
import type { LogDay, LogEntry } from "@fukuro/core/sessions";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openSessionForm } from "~/components/sessions/session-route";
import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { SwipeRow } from "~/components/ui/swipe-row";
import { useFormatters } from "~/hooks/use-formatters";

import { SessionRow } from "./session-row";

interface LogDaySectionProps {
  day: LogDay;
  onDelete: (session: StudySession) => void;
}

export function LogDaySection({ day, onDelete }: LogDaySectionProps): ReactElement {
  const { formatDayLabel, formatDuration } = useFormatters();

  return (
    <View className="pb-3">
      <Section title={formatDayLabel(day.date)} detail={formatDuration(day.totalMinutes)}>
        <ListCard>
          {/* With index keys, FlashList reuses the rows when it recycles this section. */}
          {day.entries.map((entry, index) => (
            <DeletableSessionRow key={index} entry={entry} onDelete={onDelete} />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}

interface DeletableSessionRowProps extends Pick<LogDaySectionProps, "onDelete"> {
  entry: LogEntry;
}

/** Memoized, so that a keystroke in the search skips the rows that still match. */
const DeletableSessionRow = memo(function DeletableSessionRow({
  entry,
  onDelete,
}: DeletableSessionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwipeRow
      label={t("common.delete")}
      icon={Trash}
      tone="danger"
      onSwipe={() => onDelete(entry.session)}
    >
      <SessionRow entry={entry} onPress={() => openSessionForm({ id: entry.session.id })} />
    </SwipeRow>
  );
});
