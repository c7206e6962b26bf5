import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { estimateTextWidth } from "~/lib/text-width";
import { SCREEN_GUTTER, TYPE_SCALE } from "~/styles/tokens";

import { Chip } from "./chip";
import { ScrollingChipGroup } from "./chip-group";
import { SegmentedControl, type SegmentedControlProps } from "./segmented-control";

const MAX_SEGMENT_COUNT = 4;

/** A segmented control for up to four options whose labels fit, and scrolling chips otherwise. */
export function FilterBar<Value extends string | null>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { options, value, onChange } = props;
  const { width, fontScale } = useWindowDimensions();
  const segmentWidth = (width - 2 * SCREEN_GUTTER) / options.length;
  const fontSize = TYPE_SCALE.secondary.fontSize * fontScale;
  const doLabelsFit = options.every(
    ({ label }) => estimateTextWidth(label, fontSize) < segmentWidth,
  );

  if (options.length <= MAX_SEGMENT_COUNT && doLabelsFit) return <SegmentedControl {...props} />;

  return (
    <ScrollingChipGroup>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollingChipGroup>
  );
}
