import type { EntityName, RecordKey } from "@fukuro/core/records";
import { router } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "./settings-row";

const FORM_PATHS: Partial<Record<EntityName, string>> = {
  material: "/material",
  studySession: "/session",
  scoreRecord: "/score",
};

/** Opens the first record that is only on this device. Saving it there queues it again. */
export function RejectedRecordsRow({ records }: { records: readonly RecordKey[] }): ReactElement {
  const { t } = useTranslation();

  function openFirstRecord(): void {
    const [record] = records;
    const pathname = record && FORM_PATHS[record.entity];
    if (pathname) router.navigate({ pathname, params: { id: record.id } });
  }

  return (
    <SettingsRow
      icon={CloudAlert}
      tone="coin"
      title={t("settings.backup.rejected", { count: records.length })}
      subtitle={t("settings.backup.rejectedHint", { count: records.length })}
      onPress={openFirstRecord}
    />
  );
}
