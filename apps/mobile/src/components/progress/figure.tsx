import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/text";

/** Matches each number with its unit: "99 h" and "45 min" in "99 h 45 min". */
const QUANTITY_PATTERN = /([\d,]+)( ?[^\d ]+)/g;

export interface FigureProps {
  /** A formatted duration or day count. Its units are drawn smaller than its numbers. */
  value: string;
  trailing?: ReactNode;
}

export function Figure({ value, trailing }: FigureProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      {Array.from(value.matchAll(QUANTITY_PATTERN), ([, amount, unit]) => (
        <View key={unit} className="flex-row items-baseline">
          <Text variant="figure">{amount}</Text>
          <Text
            variant="secondary"
            weight="semibold"
            color="foregroundMuted"
            maxFontSizeMultiplier={1.3}
          >
            {unit}
          </Text>
        </View>
      ))}
      {trailing}
    </View>
  );
}
