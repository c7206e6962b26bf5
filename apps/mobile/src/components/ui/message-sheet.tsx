import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";

import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Sheet, type SheetController, useSheet } from "./sheet";
import { Text } from "./text";

interface MessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A sheet that starts with an icon, a heading and a message. `children` holds its controls. */
export function MessageSheet({
  controller,
  icon,
  tone,
  title,
  message,
  children,
}: MessageProps & { controller: SheetController }): ReactElement {
  return (
    <Sheet controller={controller} title={title} isTitleHidden>
      <IconTile icon={icon} tone={tone} />
      <View className="gap-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="foregroundMuted">{message}</Text>
      </View>
      {children}
    </Sheet>
  );
}

/** A message that asks for no decision. */
export function InfoSheet({
  children,
  onDismiss,
  ...messageProps
}: MessageProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onDismiss);

  return (
    <MessageSheet controller={sheet} {...messageProps}>
      {children}
      <Button label={t("common.close")} variant="secondary" onPress={() => sheet.close()} />
    </MessageSheet>
  );
}
