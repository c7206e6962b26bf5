import { quarantineStoredData, type StoredDataErrorCode } from "@fukuro/core/store";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { DoubleTapGuard } from "~/components/ui/double-tap-guard";
import { EmptyState } from "~/components/ui/empty-state";
import { ErrorMessage } from "~/components/ui/error-message";
import { useServices } from "~/hooks/use-services";

interface RecoveryOptionsProps {
  cause: StoredDataErrorCode | "render_failed";
  onRetry: () => void;
}

export function RecoveryOptions({ cause, onRetry }: RecoveryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return <BackupConfirmation onQuarantined={onRetry} onCancel={() => setIsConfirming(false)} />;
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="coin"
      title={t(`shell.recovery.${cause}.title`)}
      message={t(`shell.recovery.${cause}.message`)}
    >
      <View className="gap-2 self-stretch">
        <Button label={t("common.tryAgain")} onPress={onRetry} />
        {cause === "unreadable" && (
          <Button
            label={t("shell.recovery.backup.label")}
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
    </EmptyState>
  );
}

interface BackupConfirmationProps {
  onQuarantined: () => void;
  onCancel: () => void;
}

/** A card and not a sheet, because the sheets' provider is part of the app that failed to render. */
function BackupConfirmation({ onQuarantined, onCancel }: BackupConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function handleConfirm(): void {
    try {
      quarantineStoredData(storage);
      onQuarantined();
    } catch (error) {
      console.error("Quarantine write failed", error);
      setHasFailed(true);
    }
  }

  return (
    <EmptyState
      icon={CloudDownload}
      title={t("shell.recovery.backup.title")}
      message={t("shell.recovery.backup.message")}
    >
      <View className="self-stretch">
        <DoubleTapGuard>
          <View className="gap-2">
            {hasFailed && <ErrorMessage message={t("shell.saveFailed.message")} />}
            <Button label={t("shell.recovery.backup.confirm")} onPress={handleConfirm} />
            <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
          </View>
        </DoubleTapGuard>
      </View>
    </EmptyState>
  );
}
