import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";

import { Button } from "./button";
import { MessageSheet } from "./message-sheet";
import { useSheet } from "./sheet";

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
    <MessageSheet controller={sheet} icon={icon} tone={tone} title={title} message={message}>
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
    </MessageSheet>
  );
}
