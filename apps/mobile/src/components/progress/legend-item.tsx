import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

interface LegendItemProps {
  color: ColorToken;
  label: string;
  value?: string;
}

export function LegendItem({ color, label, value }: LegendItemProps): ReactElement {
  const colors = useColors();

  return (
    <View accessible role="group" className="max-w-full flex-row items-center gap-1.5">
      <View className="size-2.5 rounded-[3px]" style={{ backgroundColor: colors[color] }} />
      <Text variant="caption" weight="regular" color="foregroundMuted" className="shrink">
        {label}
      </Text>
      {value ? <Text variant="caption">{value}</Text> : null}
    </View>
  );
}
