import {
  type DateRange,
  getDayOfMonth,
  getYearMonth,
  isInRange,
  type LocalDate,
} from "@fukuro/core/dates";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { Pressable } from "react-native";

import { Sheet, useSheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { MonthCalendar } from "./month-calendar";

interface DatePickerSheetProps {
  title: string;
  value: LocalDate | null;
  selectableRange: DateRange;
  onChange: (date: LocalDate) => void;
  onDismiss: () => void;
}

export function DatePickerSheet({
  title,
  value,
  selectableRange,
  onChange,
  onDismiss,
}: DatePickerSheetProps): ReactElement {
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const sheet = useSheet(onDismiss);
  const [month, setMonth] = useState(getYearMonth(value ?? today));

  function renderDay(date: LocalDate): ReactElement {
    const isSelected = date === value;
    const isSelectable = isInRange(date, selectableRange);
    return (
      <Pressable
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        disabled={!isSelectable}
        className={clsx(
          "h-11 items-center justify-center rounded-field border active:opacity-60",
          isSelected ? "bg-foreground" : "bg-card",
          date === today ? "border-borderStrong" : "border-card",
          !isSelectable && "opacity-30",
        )}
        onPress={() => {
          onChange(date);
          sheet.close();
        }}
      >
        <Text
          weight="medium"
          color={isSelected ? "background" : "foreground"}
          maxFontSizeMultiplier={1.4}
        >
          {getDayOfMonth(date)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Sheet controller={sheet} title={title} isTitleHidden>
      <MonthCalendar
        month={month}
        minMonth={getYearMonth(selectableRange.startDate)}
        maxMonth={getYearMonth(selectableRange.endDate)}
        onMonthChange={setMonth}
        renderDay={renderDay}
      />
    </Sheet>
  );
}
