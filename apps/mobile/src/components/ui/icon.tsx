import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = "foreground" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
