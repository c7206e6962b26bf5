import { type NumberRange, parseTypedMinutes, parseTypedNumber } from "@fukuro/core/input";
import { clsx } from "clsx";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatters } from "~/hooks/use-formatters";
import { useValidationMessage } from "~/hooks/use-validation-message";
import { playSelectionHaptic } from "~/lib/haptics";
import { clampNumber } from "~/lib/numbers";
import { estimateTextWidth } from "~/lib/text-width";
import { TYPE_SCALE } from "~/styles/tokens";

import { Chip } from "./chip";
import { Field } from "./field";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import type { StringFieldProps } from "./text-field";
import { TextInput } from "./text-input";

const STEP_MINUTES = 5;
const PRESET_MINUTES = [10, 15, 30, 45, 60, 90];
const CARET_SPACE = 16;

/** A duration that can be typed, stepped, or picked from the common ones. */
export function MinutesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  range,
}: StringFieldProps<Values, Output> & { range: NumberRange }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  const text: string = value;
  const minutes = parseTypedMinutes(text) || 0;
  const hasTypedUnit = text !== "" && Number.isNaN(parseTypedNumber(text));
  const variant = hasTypedUnit ? "heading" : "hero";

  function setMinutes(nextMinutes: number): void {
    playSelectionHaptic();
    onChange(String(clampNumber(nextMinutes, range.min, range.max)));
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View
        className={clsx(
          "flex-row items-center rounded-field border bg-muted px-2.5",
          errorMessage ? "border-danger" : "border-border",
        )}
      >
        <IconButton
          icon={Minus}
          label={t("common.decreaseMinutes", { minutes: STEP_MINUTES })}
          onPress={() => setMinutes((Math.ceil(minutes / STEP_MINUTES) - 1) * STEP_MINUTES)}
        />
        <View className="flex-1 flex-row items-center justify-center">
          <TextInput
            ref={ref}
            variant={variant}
            maxFontSizeMultiplier={1}
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            width={estimateTextWidth(text, TYPE_SCALE[variant].fontSize) + CARET_SPACE}
            className="h-[68px] min-w-11 shrink p-0 text-center"
          />
          <Text weight="semibold" color="foregroundSubtle" className="pt-5">
            {hasTypedUnit ? "" : t("formats.minuteUnit")}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t("common.increaseMinutes", { minutes: STEP_MINUTES })}
          onPress={() => setMinutes((Math.floor(minutes / STEP_MINUTES) + 1) * STEP_MINUTES)}
        />
      </View>
      <View className="-my-1 flex-row gap-2">
        {PRESET_MINUTES.map((presetMinutes) => (
          <View key={presetMinutes} className="flex-1">
            <Chip
              label={String(presetMinutes)}
              aria-label={formatDuration(presetMinutes)}
              isCompact
              isSelected={presetMinutes === minutes}
              onPress={() => setMinutes(presetMinutes)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
