import { selectWeekHeatmap } from "@fukuro/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeatmapCell } from "~/components/calendar/heatmap-cell";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useServices } from "~/hooks/use-services";
import { useToday } from "~/hooks/use-today";

export function WeekHeatmap(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate, formatWeekdayInitial } = useFormatters();
  const today = useToday();
  const { days } = useSelector(selectWeekHeatmap, today, useServices().getFirstWeekday());

  return (
    <View className="flex-row justify-between gap-1.5">
      {days.map(({ date, level, minutes }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t("calendar.dayLabel", {
            date: formatLongDate(date),
            duration: formatDuration(minutes),
          })}
          className="max-w-[34px] flex-1"
        >
          <HeatmapCell
            label={formatWeekdayInitial(date)}
            level={level}
            isToday={date === today}
            className="aspect-square"
          />
        </View>
      ))}
    </View>
  );
}
