import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import type { ColorToken } from "~/styles/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

const CONTENT_CLASS_NAME = "min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3";

export interface ListRowProps extends Omit<PressableProps, "children" | "className" | "style"> {
  title: string;
  titleWeight?: "medium" | "semibold";
  subtitle?: string;
  subtitleColor?: ColorToken;
  /** Truncates the title and the subtitle. Set it for text that the user typed. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** A value or badge at the end of the row. It is part of the row's press target. */
  trailing?: ReactNode;
  /** A control at the end of the row. It is outside the row, so screen readers can reach it. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Content under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleWeight = "semibold",
  subtitle,
  subtitleColor = "foregroundMuted",
  numberOfLines,
  leading,
  trailing,
  action,
  hasChevron = false,
  children,
  ...pressableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight={titleWeight} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="foregroundSubtle" />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {pressableProps.onPress ? (
        <Pressable
          role="button"
          className={clsx(CONTENT_CLASS_NAME, "active:opacity-60")}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {action ? <View className="-ml-1 max-w-[50%] py-1 pr-4">{action}</View> : null}
    </View>
  );
}
