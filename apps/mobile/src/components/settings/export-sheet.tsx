import type { ExportDataset } from "@fukuro/core/api";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ErrorMessage } from "~/components/ui/error-message";
import { Icon } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { Sheet, useSheet } from "~/components/ui/sheet";
import { useClient } from "~/hooks/use-client";
import { useColors } from "~/hooks/use-colors";
import { useRequestErrorMessage } from "~/hooks/use-request-error-message";

const DATASETS = [
  { dataset: "sessions", icon: List, tone: "accent" },
  { dataset: "scores", icon: ChartLine, tone: "success" },
] as const;

export function ExportSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { account } = useClient();
  const sheet = useSheet(onDismiss);
  const urlRequest = useMutation({ mutationFn: account.createExportUrl });
  const browserLaunch = useMutation({
    mutationFn: (url: string) => openURL(url),
    onSuccess: () => sheet.close(),
  });
  const requestErrorMessage = useRequestErrorMessage(urlRequest.error);
  const pendingDataset = urlRequest.isPending ? urlRequest.variables : null;

  function exportDataset(dataset: ExportDataset): void {
    browserLaunch.reset();
    // A callback passed to `mutate` is dropped on unmount, so closing the sheet cancels the export.
    urlRequest.mutate(dataset, { onSuccess: (url) => browserLaunch.mutate(url) });
  }

  return (
    <Sheet
      controller={sheet}
      title={t("settings.export.title")}
      subtitle={t("settings.export.description")}
    >
      <ListCard surface="muted">
        {DATASETS.map(({ dataset, icon, tone }) => (
          <ListRow
            key={dataset}
            title={t(`settings.export.${dataset}.title`)}
            subtitle={t(`settings.export.${dataset}.description`)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              dataset === pendingDataset ? (
                <ActivityIndicator aria-hidden color={colors.foreground} />
              ) : (
                <Icon icon={Download} color="foregroundMuted" />
              )
            }
            aria-busy={dataset === pendingDataset}
            disabled={urlRequest.isPending}
            onPress={() => exportDataset(dataset)}
          />
        ))}
      </ListCard>
      {requestErrorMessage ? <ErrorMessage message={requestErrorMessage} /> : null}
      {browserLaunch.isError && <ErrorMessage message={t("settings.export.noBrowser")} />}
    </Sheet>
  );
}
