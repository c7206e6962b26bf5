import { countCodePoints } from "@fukuro/core/input";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { useValidationMessage } from "~/hooks/use-validation-message";

import { Field } from "./field";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

/** The props of a control that edits one string of a react-hook-form form. */
export interface StringFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends StringFieldProps<Values, Output>, Omit<TextInputProps, "maxLength" | "className"> {
  /** Shows a character count. Longer text gets an error and is never cut. */
  maxCharacterCount?: number;
  /** The values of an error message whose limits depend on another field. */
  messageValues?: Record<string, string>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  maxCharacterCount,
  messageValues,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error, messageValues);
  const text: string = value;

  return (
    <Field
      label={label}
      errorMessage={errorMessage}
      detail={
        maxCharacterCount !== undefined && (
          <CharacterCount text={text} maxCount={maxCharacterCount} />
        )
      }
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx(
          "rounded-field border bg-muted px-3.5 py-3",
          inputProps.multiline ? "max-h-44 min-h-[76px]" : "min-h-[52px]",
          errorMessage ? "border-danger" : "border-border focus:border-accent",
        )}
        {...inputProps}
      />
    </Field>
  );
}

function CharacterCount({ text, maxCount }: { text: string; maxCount: number }): ReactElement {
  const count = countCodePoints(text.trim());
  return (
    <Text variant="caption" color={count > maxCount ? "danger" : "foregroundSubtle"} isTabular>
      {`${count} / ${maxCount}`}
    </Text>
  );
}
