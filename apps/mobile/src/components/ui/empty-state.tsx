import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";

import { Card } from "./card";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The button that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-4 px-2 py-4">
        <IconTile icon={icon} tone={tone} />
        <View className="gap-1 self-stretch">
          <Text weight="semibold" className="text-center">
            {title}
          </Text>
          <Text variant="secondary" color="foregroundMuted" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
