import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountButton } from "~/components/account/delete-account-button";
import { AppVersion } from "~/components/settings/app-version";
import { DataSection } from "~/components/settings/data-section";
import { PreferencesSection } from "~/components/settings/preferences-section";
import { RemindersSection } from "~/components/settings/reminders-section";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { TabHeader } from "~/components/ui/screen-header";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <TabHeader title={t("shell.tabs.settings")} />
      <OfflineBanner />
      <ScreenScrollView bottomEdge="tabBar" refreshControl={refreshControl}>
        <RemindersSection />
        <DataSection />
        <PreferencesSection />
        <DeleteAccountButton />
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}
