import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";

import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Sheet, useSheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  /** `danger` also colors the confirm button. */
  tone?: Tone;
  /** Details between the message and the buttons. */
  children?: ReactNode;
  /** Called once, after the sheet has closed and after `onDismiss`. */
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = TriangleAlert,
  tone = "danger",
  children,
  onConfirm,
  onDismiss,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onDismiss);

  return (
    <Sheet controller={sheet} title={title} isTitleHidden>
      <IconTile icon={icon} tone={tone} />
      <View className="gap-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="foregroundMuted">{message}</Text>
      </View>
      {children}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={tone === "danger" ? "danger" : "primary"}
          onPress={() => sheet.close(onConfirm)}
        />
        <Button
          label={cancelLabel ?? t("common.cancel")}
          variant="secondary"
          onPress={() => sheet.close()}
        />
      </View>
    </Sheet>
  );
}
