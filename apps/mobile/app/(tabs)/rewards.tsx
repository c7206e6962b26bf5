import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "~/components/shell/offline-banner";
import { Screen } from "~/components/ui/screen";
import { TabHeader } from "~/components/ui/screen-header";

export default function RewardsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t("shell.tabs.rewards")} />
      <OfflineBanner />
    </Screen>
  );
}
