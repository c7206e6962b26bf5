import { addDays, countDaysBetween } from "@fukuro/core/dates";
import type { ExamTargetFormValues } from "@fukuro/core/scores";
import { clsx } from "clsx";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { DatePickerSheet } from "~/components/calendar/date-picker-sheet";
import { Badge } from "~/components/ui/badge";
import { Field } from "~/components/ui/field";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";
import { useValidationMessage } from "~/hooks/use-validation-message";

const MAX_DAYS_AHEAD = 5 * 365;

export function ExamDateField(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatters();
  const today = useToday();
  const { field, fieldState } = useController<ExamTargetFormValues, "examDate">({
    name: "examDate",
  });
  const errorMessage = useValidationMessage(fieldState.error);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const date = field.value || null;
  const dateText = date ? formatDayLabel(date) : t("calendar.pickDate");
  const daysAhead = date ? countDaysBetween(today, date) : 0;

  return (
    <Field label={t("scores.exam.date")} errorMessage={errorMessage}>
      <Pressable
        role="button"
        aria-label={t("scores.exam.dateLabel", { date: dateText })}
        className={clsx(
          "min-h-[52px] flex-row items-center gap-2.5 rounded-field border bg-muted px-3.5 py-3 active:opacity-60",
          errorMessage ? "border-danger" : "border-border",
        )}
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon icon={Calendar} color="foregroundMuted" />
        <Text color={date ? "foreground" : "foregroundSubtle"} className="flex-1">
          {dateText}
        </Text>
        {daysAhead > 0 && (
          <Badge tone="coin" label={t("scores.exam.daysAhead", { count: daysAhead })} />
        )}
      </Pressable>
      {isPickerOpen && (
        <DatePickerSheet
          title={t("calendar.pickDate")}
          value={date}
          selectableRange={{ startDate: today, endDate: addDays(today, MAX_DAYS_AHEAD) }}
          onChange={field.onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
