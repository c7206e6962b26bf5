import { addMonths, getYear, type YearMonth } from "@fukuro/core/dates";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "~/components/ui/chip";
import { useFormatters } from "~/hooks/use-formatters";

import { CalendarHeader } from "./calendar-header";

const MONTHS_PER_YEAR = 12;

export interface MonthPickerProps {
  month: YearMonth;
  minMonth: YearMonth;
  maxMonth: YearMonth;
  onMonthChange: (month: YearMonth) => void;
}

export function MonthPicker({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatYearMonth } = useFormatters();
  const [year, setYear] = useState(getYear(month));
  const options = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(`${year}-01`, index),
  );

  return (
    <View className="gap-2">
      <CalendarHeader
        title={t("formats.year", { year })}
        onTitlePress={() => onMonthChange(month)}
        previous={{
          label: t("calendar.previousYear"),
          disabled: `${year}-01` <= minMonth,
          onPress: () => setYear(year - 1),
        }}
        next={{
          label: t("calendar.nextYear"),
          disabled: `${year}-12` >= maxMonth,
          onPress: () => setYear(year + 1),
        }}
      />
      <View className="-mx-1 flex-row flex-wrap">
        {options.map((option) => (
          <View key={option} className="w-1/3 px-1">
            <Chip
              label={formatMonth(option)}
              aria-label={formatYearMonth(option)}
              isSelected={option === month}
              disabled={option < minMonth || option > maxMonth}
              onPress={() => onMonthChange(option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
