import type { HeatmapLevel } from "@fukuro/core/progress";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { Text } from "~/components/ui/text";
import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

const CORNER_RADIUS = 10;

export const HEATMAP_COLORS: Record<HeatmapLevel, { fill: ColorToken; text: ColorToken }> = {
  0: { fill: "muted", text: "foregroundSubtle" },
  1: { fill: "heatmap1", text: "foreground" },
  2: { fill: "heatmap2", text: "foreground" },
  3: { fill: "heatmap3", text: "white" },
  4: { fill: "heatmap4", text: "background" },
};

interface HeatmapCellProps {
  label: string;
  level: HeatmapLevel;
  isToday: boolean;
  /** Sets the cell's size. */
  className: string;
}

/** One day, shaded by its minutes. Its owner supplies the spoken value. */
export function HeatmapCell({ label, level, isToday, className }: HeatmapCellProps): ReactElement {
  const colors = useColors();
  const { fill, text } = HEATMAP_COLORS[level];

  return (
    <View className={clsx("items-center justify-center", className)}>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Rect width="100%" height="100%" rx={CORNER_RADIUS} fill={colors[fill]} />
        </Svg>
      </View>
      {isToday && (
        <View className="absolute -inset-[3px] rounded-[13px] border-2 border-foreground" />
      )}
      <Text variant="secondary" weight="medium" color={text} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
