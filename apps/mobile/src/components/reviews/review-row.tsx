import type { Review } from "@fukuro/core/reviews";
import { REVIEW_COINS } from "@fukuro/core/rewards";
import Check from "lucide-react-native/icons/check";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { Button } from "~/components/ui/button";
import { Icon } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { SwipeRow } from "~/components/ui/swipe-row";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useIsCompact } from "~/hooks/use-is-compact";

import { ReviewStage } from "./review-stage";
import type { ReviewControls } from "./use-due-reviews";

interface ReviewRowProps extends Pick<ReviewControls, "onComplete" | "onSkip"> {
  review: Review;
  isCompleted: boolean;
  onPress: (review: Review) => void;
}

/** Memoized, so that Done renders one row, however many are due. */
export const ReviewRow = memo(function ReviewRow({
  review,
  isCompleted,
  onPress,
  onComplete,
  onSkip,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isCompact = useIsCompact();
  const { material, session } = review;

  return (
    <SwipeRow
      label={t("reviews.skip")}
      icon={SkipForward}
      tone="foregroundMuted"
      onSwipe={() => onSkip([review])}
    >
      <ListRow
        title={material.name}
        subtitle={session.note || formatDuration(session.minutes)}
        numberOfLines={1}
        leading={!isCompact && <IconTile {...MATERIAL_APPEARANCE[material.type]} />}
        onPress={() => onPress(review)}
        action={
          isCompleted ? (
            <CompletedMark />
          ) : (
            <Button
              label={t("reviews.done")}
              aria-label={t("reviews.doneLabel", { material: material.name })}
              variant="secondary"
              shape="pill"
              onPress={() => onComplete(review)}
            />
          )
        }
      >
        <ReviewStage review={review} />
      </ListRow>
    </SwipeRow>
  );
});

function CompletedMark(): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-1 rounded-full bg-coinFill/15 px-3.5">
      <Icon icon={Check} size={16} color="coin" />
      <Text variant="secondary" weight="semibold" color="coin">{`+${REVIEW_COINS}`}</Text>
    </View>
  );
}
