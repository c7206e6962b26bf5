import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { useHasLargeText } from "~/hooks/use-has-large-text";
import type { ColorToken } from "~/styles/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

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

/** With large system text, `trailing` and `action` move under the text, which needs the width. */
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
  const hasLargeText = useHasLargeText();
  const lineCount = numberOfLines && (hasLargeText ? 2 * numberOfLines : numberOfLines);
  const contentClassName = clsx(
    "min-h-[52px] flex-row items-center gap-3 px-4 py-3",
    !hasLargeText && "flex-1",
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight={titleWeight} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor} numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {hasLargeText && trailing ? <View className="items-start pt-1">{trailing}</View> : null}
      </View>
      {!hasLargeText && trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="foregroundSubtle" />}
    </>
  );

  return (
    <View className={clsx(!hasLargeText && "flex-row items-center")}>
      {pressableProps.onPress ? (
        <Pressable
          role="button"
          className={clsx(contentClassName, "active:opacity-60")}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {action ? (
        <View className={hasLargeText ? "items-end px-4 pb-3" : "-ml-1 max-w-[50%] py-1 pr-4"}>
          {action}
        </View>
      ) : null}
    </View>
  );
}
