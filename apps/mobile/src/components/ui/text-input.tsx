import { clsx } from "clsx";
import { type ComponentProps, type ReactElement, type Ref, use } from "react";
import { Platform, TextInput as NativeTextInput } from "react-native";

import { ColorSchemeContext, useColors } from "~/hooks/use-colors";
import { TYPE_SCALE } from "~/styles/tokens";

/** iOS lightens the selection color itself. Android paints it behind the text as given. */
const SELECTION_ALPHA_HEX = Platform.OS === "android" ? "55" : "ff";

export interface TextInputProps extends Omit<ComponentProps<typeof NativeTextInput>, "style"> {
  ref?: Ref<NativeTextInput>;
  variant?: "body" | "heading" | "hero";
  width?: number;
}

/** An input in the app's font and colors, without a frame or a label. */
export function TextInput({
  variant = "body",
  width,
  className,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  // A bold placeholder would look like a value.
  const isBold = variant === "hero" && props.value !== "";
  return (
    <NativeTextInput
      className={clsx("font-sans outline-none", isBold && "font-bold", className)}
      // The text-* classes add a line height, which moves a one-line input off center on iOS.
      style={{ color: colors.foreground, fontSize: TYPE_SCALE[variant].fontSize, width }}
      maxFontSizeMultiplier={variant === "hero" ? 1 : 2}
      placeholderTextColor={colors.foregroundSubtle}
      selectionColor={`${colors.accent}${SELECTION_ALPHA_HEX}`}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={use(ColorSchemeContext)}
      {...props}
    />
  );
}
