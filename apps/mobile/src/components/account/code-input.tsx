import { CODE_LENGTH, normalizeCode } from "@fukuro/core/input";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { TextInput, type TextInputProps } from "~/components/ui/text-input";

interface CodeInputProps extends Pick<TextInputProps, "ref"> {
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
  /** Called after `onChange` when every cell is filled. */
  onComplete: () => void;
}

/** One invisible text input over a row of cells, so that paste and autofill work as in any field. */
export function CodeInput({
  ref,
  value,
  isInvalid,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const characters = Array.from(normalizeCode(value));

  function handleChangeText(text: string): void {
    const appendedText = text.startsWith(value) ? text.slice(value.length) : "";
    // Input after a full code has no cell to show in, so it starts a new code.
    const isOverflow = characters.length >= CODE_LENGTH && normalizeCode(appendedText) !== "";
    const nextValue = isOverflow ? appendedText : text;
    onChange(nextValue);
    if (normalizeCode(nextValue).length >= CODE_LENGTH) onComplete();
  }

  function getBorderClassName(index: number): string {
    if (isInvalid) return "border-danger";
    return isFocused && index === characters.length ? "border-accent" : "border-borderStrong";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              "min-h-[60px] flex-1 items-center justify-center rounded-field border bg-muted",
              getBorderClassName(index),
            )}
          >
            <Text variant="title" isTabular>
              {characters[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t("account.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={value}
        onChangeText={handleChangeText}
        onSubmitEditing={onComplete}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selectionColor="transparent"
        selectionHandleColor="transparent"
        // iOS sends no touches to a view with an opacity below 0.01. With tiny text, every tap
        // puts the caret at the end.
        className="absolute inset-0 !text-[1px] !text-transparent opacity-[0.02]"
      />
    </View>
  );
}
