import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";
import { TINT_CLASS_NAMES } from "~/styles/tones";

import { Icon } from "./icon";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = "accent" }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx("size-10 items-center justify-center rounded-field", TINT_CLASS_NAMES[tone])}
    >
      <Icon icon={icon} color={tone} />
    </View>
  );
}
