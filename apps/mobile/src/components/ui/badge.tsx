import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";
import { TINT_CLASS_NAMES } from "~/styles/tones";

import { Icon } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        "shrink flex-row items-center gap-1 rounded-full px-2 py-1",
        TINT_CLASS_NAMES[tone],
      )}
    >
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
