import { getDayOfMonth, type LocalDate } from "@fukuro/core/dates";
import { getHeatmapLevel } from "@fukuro/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { HeatmapCell } from "~/components/calendar/heatmap-cell";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

interface CalendarDayProps {
  date: LocalDate;
  minutes: number;
  onPress: () => void;
}

export function CalendarDay({ date, minutes, onPress }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate } = useFormatters();
  const today = useToday();
  const label = String(getDayOfMonth(date));

  // After a flight east over the date line, a date after today can have sessions.
  if (date > today && minutes === 0) {
    return (
      <View aria-hidden className="h-11 items-center justify-center">
        <Text variant="secondary" color="foregroundSubtle" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t("calendar.dayLabel", {
        date: formatLongDate(date),
        duration: formatDuration(minutes),
      })}
      className="h-11 p-[2.5px] active:opacity-60"
      onPress={onPress}
    >
      <HeatmapCell
        label={label}
        level={getHeatmapLevel(minutes)}
        isToday={date === today}
        className="flex-1"
      />
    </Pressable>
  );
}
