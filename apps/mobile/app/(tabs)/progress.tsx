import { selectStudyTotals } from "@fukuro/core/sessions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CalendarCard } from "~/components/progress/calendar-card";
import { MaterialTotals } from "~/components/progress/material-totals";
import { ProgressIntroductionCard } from "~/components/progress/progress-introduction-card";
import { ReviewCompletion } from "~/components/progress/review-completion";
import { StatGrid } from "~/components/progress/stat-grid";
import { TrendCard } from "~/components/progress/trend-card";
import { ScoresLinkCard } from "~/components/scores/scores-link-card";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { TabHeader } from "~/components/ui/screen-header";
import { useSelector } from "~/hooks/use-client";

export default function ProgressRoute(): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const hasSessions = useSelector(selectStudyTotals).sessionCount > 0;

  return (
    <Screen>
      <TabHeader title={t("shell.tabs.progress")} />
      <OfflineBanner />
      <ScreenScrollView bottomEdge="tabBar" refreshControl={refreshControl}>
        {!hasSessions && <ProgressIntroductionCard />}
        <StatGrid />
        <CalendarCard />
        <ScoresLinkCard />
        {hasSessions && (
          <>
            <TrendCard />
            <MaterialTotals />
            <ReviewCompletion />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
