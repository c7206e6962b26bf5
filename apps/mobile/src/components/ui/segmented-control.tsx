import NativeSegmentedControl, {
  type SegmentedControlProps as NativeSegmentedControlProps,
} from "@react-native-segmented-control/segmented-control";
import { type ReactElement, use } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { ColorSchemeContext, useColors } from "~/hooks/use-colors";
import { playSelectionHaptic } from "~/lib/haptics";
import { FONT_FAMILY, RADII, TYPE_SCALE } from "~/styles/tokens";

/** Above this, three labels no longer fit the control's single line on a small phone. */
const MAX_FONT_SCALE = 1.3;

export interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const labels = options.map((option) => option.label);
  const { fontScale } = useWindowDimensions();
  const fontSize = TYPE_SCALE.secondary.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  // Android's labels are ordinary text, which the system scales again.
  const textFont = { fontFamily: FONT_FAMILY, fontSize: fontSize / fontScale };
  const platformProps = Platform.select<NativeSegmentedControlProps>({
    // UIKit draws its own track, and finds a font by its PostScript name, not by `fontWeight`.
    ios: {
      fontStyle: { fontFamily: `${FONT_FAMILY}-Medium`, fontSize, color: colors.foregroundMuted },
      activeFontStyle: {
        fontFamily: `${FONT_FAMILY}-SemiBold`,
        fontSize,
        color: colors.foreground,
      },
    },
    default: {
      fontStyle: { ...textFont, color: colors.foregroundMuted, fontWeight: "500" },
      activeFontStyle: { ...textFont, color: colors.foreground, fontWeight: "600" },
      backgroundColor: colorScheme === "dark" ? colors.muted : colors.border,
    },
  });

  return (
    <NativeSegmentedControl
      values={labels}
      // On Android, the library reads a segment's accessible name from its test id.
      testIDS={labels}
      accessibilityHintSeperator="/"
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (!option) return;
        playSelectionHaptic();
        onChange(option.value);
      }}
      appearance={colorScheme}
      tintColor={colors.raised}
      style={{ height: 44, borderRadius: RADII.field }}
      sliderStyle={{ borderRadius: RADII.field - 2 }}
      tabStyle={{ alignSelf: "stretch" }}
      {...platformProps}
    />
  );
}
