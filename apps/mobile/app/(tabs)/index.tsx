import type { ReactElement } from "react";

import { EmailSuggestionCard } from "~/components/account/email-suggestion-card";
import { HomeHeader } from "~/components/home/home-header";
import { RecentMaterialChips } from "~/components/home/recent-material-chips";
import { RestoreLink } from "~/components/home/restore-link";
import { TodayCard } from "~/components/home/today-card";
import { DueReviewSections } from "~/components/reviews/due-review-sections";
import { ExamCountdownCard } from "~/components/scores/exam-countdown-card";
import { AddSessionButton } from "~/components/sessions/add-session-button";
import { OfflineBanner } from "~/components/shell/offline-banner";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { ActiveTimerCard } from "~/components/timer/active-timer-card";
import { TimerButton } from "~/components/timer/timer-button";
import { FloatingButtons } from "~/components/ui/floating-buttons";
import { Screen, ScreenScrollView } from "~/components/ui/screen";

export default function HomeRoute(): ReactElement {
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <HomeHeader />
      <OfflineBanner />
      <ScreenScrollView bottomEdge="floatingButtons" refreshControl={refreshControl}>
        <ActiveTimerCard />
        <TodayCard />
        <ExamCountdownCard />
        <RecentMaterialChips />
        <DueReviewSections />
        <EmailSuggestionCard />
        <RestoreLink />
      </ScreenScrollView>
      <FloatingButtons>
        <TimerButton />
        <AddSessionButton />
      </FloatingButtons>
    </Screen>
  );
}
