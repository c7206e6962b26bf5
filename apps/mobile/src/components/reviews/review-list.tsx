import type { Review } from "@fukuro/core/reviews";
import { type ReactElement, useState } from "react";
import Animated, { FadeOutLeft, LinearTransition } from "react-native-reanimated";

import { ListCard } from "~/components/ui/list-card";

import { ReviewRow } from "./review-row";
import { ReviewSheet } from "./review-sheet";
import type { ReviewControls } from "./use-due-reviews";

const ROW_ANIMATION_MS = 200;
const ROW_EXIT = FadeOutLeft.duration(ROW_ANIMATION_MS);
const ROW_TRANSITION = LinearTransition.duration(ROW_ANIMATION_MS);

export interface ReviewListProps {
  reviews: readonly Review[];
  controls: ReviewControls;
}

export function ReviewList({ reviews, controls }: ReviewListProps): ReactElement {
  const [openReview, setOpenReview] = useState<Review | null>(null);

  return (
    <>
      <ListCard>
        {reviews.map((review) => (
          <Animated.View key={review.task.id} exiting={ROW_EXIT} layout={ROW_TRANSITION}>
            <ReviewRow
              review={review}
              isCompleted={controls.completedTaskIds.includes(review.task.id)}
              onPress={setOpenReview}
              onComplete={controls.onComplete}
              onSkip={controls.onSkip}
            />
          </Animated.View>
        ))}
      </ListCard>
      {openReview && (
        <ReviewSheet
          review={openReview}
          onComplete={() => controls.onComplete(openReview)}
          onSkip={() => controls.onSkip([openReview])}
          onDismiss={() => setOpenReview(null)}
        />
      )}
    </>
  );
}
