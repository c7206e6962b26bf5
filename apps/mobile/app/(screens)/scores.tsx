import { useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScoreOverview } from "~/components/scores/score-overview";
import { openScoreForm, type TestRouteParams } from "~/components/scores/score-routes";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { IconButton } from "~/components/ui/icon-button";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { StackHeader } from "~/components/ui/screen-header";

export default function ScoresRoute(): ReactElement {
  const { t } = useTranslation();
  const { testKey } = useLocalSearchParams<TestRouteParams>();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <StackHeader title={t("scores.title")}>
        <IconButton
          icon={Plus}
          label={t("scores.add")}
          onPress={() => openScoreForm({ testKey })}
        />
      </StackHeader>
      <OfflineBanner />
      <ScreenScrollView bottomEdge="safeArea" refreshControl={refreshControl}>
        <ScoreOverview testKey={testKey} />
      </ScreenScrollView>
    </Screen>
  );
}
