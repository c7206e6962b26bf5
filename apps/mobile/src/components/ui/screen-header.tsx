import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export const HEADER_CLASS_NAME = "min-h-[68px] flex-row items-center gap-2 px-gutter py-3";

interface HeaderProps {
  title: string;
  /** The buttons at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className={HEADER_CLASS_NAME}>
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a pushed screen. It has room for one `IconButton`. */
export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={HEADER_CLASS_NAME}>
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={() => router.back()} />
      <Text role="heading" weight="semibold" className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-11">{children}</View>
    </View>
  );
}
