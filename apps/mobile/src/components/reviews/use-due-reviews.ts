import { completeReview, skipReviews, unskipReviews } from "@fukuro/core/actions";
import { type DueReviews, type Review, selectDueReviews } from "@fukuro/core/reviews";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { showToast } from "~/components/ui/toast";
import { useSelector } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";
import { playSuccessHaptic } from "~/lib/haptics";

const ROW_REMOVAL_DELAY_MS = 600;

export interface ReviewControls {
  /** The tasks that are done but whose rows are still shown. */
  completedTaskIds: readonly string[];
  onComplete: (review: Review) => void;
  onSkip: (reviews: readonly Review[]) => void;
}

interface DueReviewsSnapshot {
  dueReviews: DueReviews;
  completedTaskIds: readonly string[];
}

/**
 * Done is saved at once and cannot be undone. The rows stay where they are for a moment after it,
 * so that a double tap cannot complete the row that would move up.
 */
export function useDueReviews(): DueReviews & { controls: ReviewControls } {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const currentDueReviews = useSelector(selectDueReviews, useToday());
  const [snapshot, setSnapshot] = useState<DueReviewsSnapshot | null>(null);
  const { dueReviews, completedTaskIds } = snapshot ?? {
    dueReviews: currentDueReviews,
    completedTaskIds: [],
  };

  useEffect(() => {
    if (!snapshot) return;
    const timer = setTimeout(() => setSnapshot(null), ROW_REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot]);

  function handleComplete({ task }: Review): void {
    if (!dispatch(completeReview, { taskId: task.id }).isSaved) return;
    setSnapshot({ dueReviews, completedTaskIds: [...completedTaskIds, task.id] });
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t("reviews.completed"));
  }

  function handleSkip(reviews: readonly Review[]): void {
    const outcome = dispatch(skipReviews, { taskIds: reviews.map(({ task }) => task.id) });
    if (!outcome.isSaved || outcome.result.taskIds.length === 0) return;
    showToast({
      icon: SkipForward,
      tone: "foregroundMuted",
      title: t("reviews.skipped", { count: outcome.result.taskIds.length }),
      action: { label: t("common.undo"), onPress: () => dispatch(unskipReviews, outcome.result) },
    });
  }

  return {
    ...dueReviews,
    controls: { completedTaskIds, onComplete: handleComplete, onSkip: handleSkip },
  };
}
