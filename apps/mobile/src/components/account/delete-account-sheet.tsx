import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ErrorMessage } from "~/components/ui/error-message";
import { MessageSheet } from "~/components/ui/message-sheet";
import { useSheet } from "~/components/ui/sheet";
import { SwitchRow } from "~/components/ui/switch-row";

import { LocalDataSummary } from "./local-data-summary";

interface DeleteAccountSheetProps {
  isPending: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Unlike a `ConfirmSheet`, it stays open after the confirmation to show the request's state. */
export function DeleteAccountSheet({
  isPending,
  errorMessage,
  onConfirm,
  onDismiss,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onDismiss);
  // The sheet slides in under the finger, so a double tap alone must not reach the deletion.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <MessageSheet
      controller={sheet}
      icon={Trash}
      tone="danger"
      title={t("account.delete.title")}
      message={t("account.delete.message")}
    >
      <LocalDataSummary />
      <View className="-mx-4 -my-3">
        <SwitchRow
          title={t("account.delete.acknowledge")}
          titleWeight="medium"
          value={isAcknowledged}
          disabled={isPending}
          onChange={setIsAcknowledged}
        />
      </View>
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
      <View className="gap-2">
        <Button
          label={t("account.delete.confirm")}
          variant="danger"
          disabled={!isAcknowledged}
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button
          label={t("common.cancel")}
          variant="secondary"
          disabled={isPending}
          onPress={() => sheet.close()}
        />
      </View>
    </MessageSheet>
  );
}
