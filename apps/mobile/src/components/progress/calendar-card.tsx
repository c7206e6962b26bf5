import {
  addDays,
  EARLIEST_DATE,
  getYearMonth,
  type LocalDate,
  type YearMonth,
} from "@fukuro/core/dates";
import { getHeatmapLevel, HEATMAP_THRESHOLDS, selectMonthHeatmap } from "@fukuro/core/progress";
import { selectStudyTotals } from "@fukuro/core/sessions";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HEATMAP_COLORS } from "~/components/calendar/heatmap-cell";
import { MonthCalendar } from "~/components/calendar/month-calendar";
import { Card } from "~/components/ui/card";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { CalendarDay } from "./calendar-day";
import { DaySessionsSheet } from "./day-sessions-sheet";
import { LegendItem } from "./legend-item";

export function CalendarCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const today = useToday();
  const currentMonth = getYearMonth(today);
  // Null shows the current month, so a tab that stays mounted follows it into the next one.
  const [pickedMonth, setPickedMonth] = useState<YearMonth | null>(null);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const month = pickedMonth ?? currentMonth;
  const { minutesByDate } = useSelector(selectStudyTotals);
  const { recordedDayCount, totalMinutes } = useSelector(selectMonthHeatmap, month);
  const tomorrow = addDays(today, 1);

  return (
    <Card hasPadding={false} className="px-4 pb-4 pt-3">
      <MonthCalendar
        month={month}
        minMonth={getYearMonth(EARLIEST_DATE)}
        maxMonth={minutesByDate.has(tomorrow) ? getYearMonth(tomorrow) : currentMonth}
        subtitle={t("progress.monthSummary", {
          count: recordedDayCount,
          duration: formatDuration(totalMinutes),
        })}
        onMonthChange={(nextMonth) => setPickedMonth(nextMonth === currentMonth ? null : nextMonth)}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            minutes={minutesByDate.get(date) ?? 0}
            onPress={() => setOpenDate(date)}
          />
        )}
        footer={<HeatmapLegend />}
      />
      {openDate && <DaySessionsSheet date={openDate} onDismiss={() => setOpenDate(null)} />}
    </Card>
  );
}

function HeatmapLegend(): ReactElement {
  const { t } = useTranslation();
  const maxThreshold = Math.max(...HEATMAP_THRESHOLDS);

  return (
    <View aria-hidden className="mt-1 flex-row flex-wrap justify-end gap-x-3">
      {HEATMAP_THRESHOLDS.map((minutes) => (
        <LegendItem
          key={minutes}
          color={HEATMAP_COLORS[getHeatmapLevel(minutes)].fill}
          label={
            minutes === maxThreshold ? t("progress.minutesOrMore", { minutes }) : String(minutes)
          }
        />
      ))}
    </View>
  );
}
