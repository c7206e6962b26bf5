import { router } from "expo-router";
import AtSign from "lucide-react-native/icons/at-sign";
import History from "lucide-react-native/icons/history";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { useStoreState } from "~/hooks/use-client";

import { BackupStatusRow } from "./backup-status-row";
import { ExportSheet } from "./export-sheet";
import { RejectedRecordsRow } from "./rejected-records-row";
import { SettingsRow } from "./settings-row";

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const email = useStoreState((state) => state.account.email);
  const rejectedRecords = useStoreState((state) => state.rejectedRecords);
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Section title={t("settings.sections.data")}>
      <ListCard>
        <BackupStatusRow />
        {rejectedRecords.length > 0 && <RejectedRecordsRow records={rejectedRecords} />}
        <SettingsRow
          icon={AtSign}
          title={email ? t("account.change.header") : t("account.register.header")}
          subtitle={email ?? t("settings.backup.noEmail")}
          onPress={() => router.navigate("/register-email")}
        />
        <SettingsRow
          icon={History}
          title={t("settings.restore")}
          onPress={() => router.navigate("/restore")}
        />
        <SettingsRow
          icon={Share}
          title={t("settings.export.title")}
          onPress={() => setIsExportOpen(true)}
        />
      </ListCard>
      {isExportOpen && <ExportSheet onDismiss={() => setIsExportOpen(false)} />}
    </Section>
  );
}
