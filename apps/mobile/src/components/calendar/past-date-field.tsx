import { addDays, EARLIEST_DATE, type LocalDate } from "@fukuro/core/dates";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "~/components/ui/chip";
import { ChipGroup } from "~/components/ui/chip-group";
import { Field } from "~/components/ui/field";
import type { StringFieldProps } from "~/components/ui/text-field";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";
import { useValidationMessage } from "~/hooks/use-validation-message";

import { DatePickerSheet } from "./date-picker-sheet";

/** Picks today, yesterday or an earlier date. */
export function PastDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: StringFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatters();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const value: LocalDate = field.value;
  const presetDates = [today, addDays(today, -1)];
  const isCustomDate = !presetDates.includes(value);

  return (
    <Field label={label} errorMessage={errorMessage}>
      <ChipGroup>
        {presetDates.map((date) => (
          <Chip
            key={date}
            label={formatDayLabel(date)}
            isSelected={date === value}
            onPress={() => field.onChange(date)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isCustomDate ? formatDayLabel(value) : t("calendar.pickDate")}
          isSelected={isCustomDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DatePickerSheet
          title={t("calendar.pickDate")}
          value={value}
          selectableRange={{ startDate: EARLIEST_DATE, endDate: today }}
          onChange={field.onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
