import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ErrorMessage } from "./error-message";
import { Text } from "./text";

interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a character count. */
  detail?: ReactNode;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control, and its error below. */
export function Field({ label, detail, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" color="foregroundSubtle" className="shrink">
          {label}
        </Text>
        {detail}
      </View>
      {children}
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}
