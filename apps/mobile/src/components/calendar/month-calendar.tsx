import {
  addMonths,
  getMonthGrid,
  getWeekRange,
  listDates,
  type LocalDate,
  type YearMonth,
} from "@fukuro/core/dates";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useServices } from "~/hooks/use-services";

import { CalendarHeader } from "./calendar-header";
import { MonthPicker, type MonthPickerProps } from "./month-picker";

interface MonthCalendarProps extends MonthPickerProps {
  subtitle?: string;
  /** Renders a cell that fills a seventh of the width. */
  renderDay: (date: LocalDate) => ReactNode;
  /** Shown under the days, and not under the grid of months. */
  footer?: ReactNode;
}

/** A month of days. A tap on its title switches to a grid of months, to jump far. */
export function MonthCalendar({
  subtitle,
  renderDay,
  footer,
  ...pickerProps
}: MonthCalendarProps): ReactElement {
  const { month, minMonth, maxMonth, onMonthChange } = pickerProps;
  const { t } = useTranslation();
  const { formatYearMonth, formatWeekdayInitial } = useFormatters();
  const firstWeekday = useServices().getFirstWeekday();
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function handleMonthPick(pickedMonth: YearMonth): void {
    setIsPickingMonth(false);
    onMonthChange(pickedMonth);
  }

  if (isPickingMonth) return <MonthPicker {...pickerProps} onMonthChange={handleMonthPick} />;

  return (
    <View>
      <CalendarHeader
        title={formatYearMonth(month)}
        subtitle={subtitle}
        onTitlePress={() => setIsPickingMonth(true)}
        previous={{
          label: t("calendar.previousMonth"),
          disabled: month <= minMonth,
          onPress: () => onMonthChange(addMonths(month, -1)),
        }}
        next={{
          label: t("calendar.nextMonth"),
          disabled: month >= maxMonth,
          onPress: () => onMonthChange(addMonths(month, 1)),
        }}
      />
      <View aria-hidden className="-mx-0.5 flex-row py-1.5">
        {listDates(getWeekRange(`${month}-01`, firstWeekday)).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="foregroundSubtle"
            className="flex-1 text-center"
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {getMonthGrid(month, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} className="-mx-0.5 flex-row">
          {week.map((date, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
      {footer}
    </View>
  );
}
