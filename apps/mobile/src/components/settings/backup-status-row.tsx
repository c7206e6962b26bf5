import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@fukuro/core/dates";
import { selectPendingChangeCount } from "@fukuro/core/store";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";
import { useClient, useStoreState, useSyncStatus } from "~/hooks/use-client";
import { useNow } from "~/hooks/use-now";

import { SettingsRow } from "./settings-row";

const REFRESH_INTERVAL_MS = 10_000;

const STATUS_APPEARANCE = {
  failing: { icon: CloudAlert, tone: "danger" },
  pending: { icon: CloudUpload, tone: "coin" },
  partial: { icon: CloudAlert, tone: "coin" },
  neverSynced: { icon: CloudUpload, tone: "foregroundMuted" },
  synced: { icon: CloudCheck, tone: "success" },
} as const;

function formatLastSync(t: TFunction, elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MS_PER_MINUTE);
  const hours = Math.floor(elapsedMs / MS_PER_HOUR);
  const days = Math.floor(elapsedMs / MS_PER_DAY);
  if (days > 0) return t("settings.backup.lastSync.days", { count: days });
  if (hours > 0) return t("settings.backup.lastSync.hours", { hours });
  if (minutes > 0) return t("settings.backup.lastSync.minutes", { minutes });
  return t("settings.backup.lastSync.now");
}

export function BackupStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useClient();
  const manualSync = useMutation({ mutationFn: () => sync.syncNow() });
  const now = useNow(REFRESH_INTERVAL_MS);
  const lastSyncedAt = useStoreState((state) => state.account.lastSyncedAt);
  const pendingCount = useStoreState(selectPendingChangeCount);
  const hasRejectedRecords = useStoreState((state) => state.rejectedRecords.length > 0);
  // `OfflineBanner` already reports the `offline` error.
  const isFailing = useSyncStatus(({ error }) => error !== null && error.code !== "offline");

  function getStatus(): keyof typeof STATUS_APPEARANCE {
    if (isFailing) return "failing";
    if (pendingCount > 0) return "pending";
    if (hasRejectedRecords) return "partial";
    return lastSyncedAt === null ? "neverSynced" : "synced";
  }
  const status = getStatus();

  return (
    <SettingsRow
      {...STATUS_APPEARANCE[status]}
      title={t(`settings.backup.status.${status}`, { count: pendingCount })}
      subtitle={
        lastSyncedAt === null
          ? t("settings.backup.lastSync.never")
          : formatLastSync(t, now - lastSyncedAt)
      }
      action={
        <IconButton
          icon={RefreshCw}
          label={t("settings.backup.syncNow")}
          disabled={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      }
    >
      {isFailing && (
        <Text variant="secondary" color="foregroundMuted">
          {t("settings.backup.retrying")}
        </Text>
      )}
    </SettingsRow>
  );
}
