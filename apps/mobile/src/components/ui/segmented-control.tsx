import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import { type ReactElement, use } from "react";

import { ColorSchemeContext, useColors } from "~/hooks/use-colors";
import { playSelectionHaptic } from "~/lib/haptics";
import { FONT_FAMILY, RADII, TYPE_SCALE } from "~/styles/tokens";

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
  const font = { fontFamily: FONT_FAMILY, fontSize: TYPE_SCALE.secondary.fontSize };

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
      backgroundColor={colorScheme === "dark" ? colors.muted : colors.border}
      tintColor={colors.raised}
      fontStyle={{ ...font, color: colors.foregroundMuted, fontWeight: "500" }}
      activeFontStyle={{ ...font, color: colors.foreground, fontWeight: "600" }}
      style={{ height: 44, borderRadius: RADII.field }}
      sliderStyle={{ borderRadius: RADII.field - 2 }}
      tabStyle={{ alignSelf: "stretch" }}
    />
  );
}
