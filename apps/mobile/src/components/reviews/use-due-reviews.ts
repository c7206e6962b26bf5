import { completeReview, skipReviews, unskipReviews } from "@fukuro/core/actions";
import { type DueReviews, type Review, selectDueReviews } from "@fukuro/core/reviews";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { showToast } from "~/components/ui/toast";
import { useClient, useSelector } from "~/hooks/use-client";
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
  const { store } = useClient();
  const today = useToday();
  const currentDueReviews = useSelector(selectDueReviews, today);
  const [snapshot, setSnapshot] = useState<DueReviewsSnapshot | null>(null);
  const { dueReviews, completedTaskIds } = snapshot ?? {
    dueReviews: currentDueReviews,
    completedTaskIds: [],
  };

  useEffect(() => {
    if (!snapshot) return;
    const timeoutId = setTimeout(() => setSnapshot(null), ROW_REMOVAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [snapshot]);

  const handleComplete = useCallback(
    ({ task }: Review) => {
      const previousDueReviews = selectDueReviews(store.getState().tables, today);
      if (!dispatch(completeReview, { taskId: task.id }).isSaved) return;
      setSnapshot((current) => ({
        dueReviews: current?.dueReviews ?? previousDueReviews,
        completedTaskIds: [...(current?.completedTaskIds ?? []), task.id],
      }));
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(t("reviews.completed"));
    },
    [dispatch, store, t, today],
  );

  const handleSkip = useCallback(
    (reviews: readonly Review[]) => {
      const outcome = dispatch(skipReviews, { taskIds: reviews.map(({ task }) => task.id) });
      if (!outcome.isSaved || outcome.result.taskIds.length === 0) return;
      showToast({
        icon: SkipForward,
        tone: "foregroundMuted",
        title: t("reviews.skipped", { count: outcome.result.taskIds.length }),
        action: { label: t("common.undo"), onPress: () => dispatch(unskipReviews, outcome.result) },
      });
    },
    [dispatch, t],
  );

  return {
    ...dueReviews,
    controls: { completedTaskIds, onComplete: handleComplete, onSkip: handleSkip },
  };
}
