import { type ReactElement, useEffect, useRef, useState } from "react";
import { type ScrollView, useWindowDimensions, View } from "react-native";

import { estimateTextWidth } from "~/lib/text-width";
import { SCREEN_GUTTER, TYPE_SCALE } from "~/styles/tokens";

import { Chip } from "./chip";
import { ScrollingChipGroup } from "./chip-group";
import { SegmentedControl, type SegmentedControlProps } from "./segmented-control";

const MAX_SEGMENT_COUNT = 4;
/** The space before the selected chip, which shows that other chips precede it. */
const SELECTED_CHIP_INSET = 64;

/** A segmented control for up to four options whose labels fit, and scrolling chips otherwise. */
export function FilterBar<Value extends string | null>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { options } = props;
  const { width, fontScale } = useWindowDimensions();
  const segmentWidth = (width - 2 * SCREEN_GUTTER) / options.length;
  const fontSize = TYPE_SCALE.secondary.fontSize * fontScale;
  const doLabelsFit = options.every(
    ({ label }) => estimateTextWidth(label, fontSize) < segmentWidth,
  );

  if (options.length <= MAX_SEGMENT_COUNT && doLabelsFit) return <SegmentedControl {...props} />;
  return <ScrollingFilterBar {...props} />;
}

/** Keeps the selected chip in view, also when the selection comes from outside. */
function ScrollingFilterBar<Value extends string | null>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState(new Map<Value, number>());
  const selectedOffset = chipOffsets.get(value) ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollingChipGroup ref={scrollViewRef}>
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => new Map(offsets).set(option.value, layout.x))
          }
        >
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollingChipGroup>
  );
}
