import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";

interface StepButton {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface CalendarHeaderProps {
  title: string;
  subtitle?: string;
  previous: StepButton;
  next: StepButton;
  onTitlePress: () => void;
}

export function CalendarHeader({
  title,
  subtitle,
  previous,
  next,
  onTitlePress,
}: CalendarHeaderProps): ReactElement {
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        role="button"
        className="min-h-11 flex-1 justify-center active:opacity-60"
        onPress={onTitlePress}
      >
        <View className="flex-row items-center gap-1">
          <Text weight="semibold" className="shrink">
            {title}
          </Text>
          <Icon icon={ChevronDown} size={16} color="foregroundSubtle" />
        </View>
        {subtitle ? (
          <Text variant="caption" color="foregroundSubtle">
            {subtitle}
          </Text>
        ) : null}
      </Pressable>
      <IconButton icon={ChevronLeft} variant="ghost" {...previous} />
      <IconButton icon={ChevronRight} variant="ghost" {...next} />
    </View>
  );
}
