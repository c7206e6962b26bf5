import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CoinBalance } from "~/components/rewards/coin-balance";
import { type RewardPanel, RewardPanels } from "~/components/rewards/reward-panels";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { Screen } from "~/components/ui/screen";
import { TabHeader } from "~/components/ui/screen-header";

export default function RewardsRoute(): ReactElement {
  const { t } = useTranslation();
  const [panel, setPanel] = useState<RewardPanel>("avatars");

  return (
    <Screen>
      <TabHeader title={t("shell.tabs.rewards")}>
        <CoinBalance onPress={() => setPanel("history")} />
      </TabHeader>
      <OfflineBanner />
      <RewardPanels panel={panel} onPanelChange={setPanel} />
    </Screen>
  );
}
