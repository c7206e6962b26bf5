import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ExpandButton } from "~/components/ui/expand-button";
import { Section } from "~/components/ui/section";

import { ReviewList, type ReviewListProps } from "./review-list";

const COLLAPSED_ROW_COUNT = 3;
const PAGE_SIZE = 10;

export function OverdueReviewList({ reviews, controls }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ROW_COUNT);
  const hiddenCount = reviews.length - visibleCount;

  return (
    <Section
      title={t("reviews.overdue")}
      action={
        <View className="-mr-4">
          <Button
            label={t("reviews.skipAll")}
            variant="link"
            shape="pill"
            onPress={() => controls.onSkip(reviews)}
          />
        </View>
      }
    >
      <ReviewList reviews={reviews.slice(0, visibleCount)} controls={controls} />
      {hiddenCount > 0 && (
        <ExpandButton
          label={t("reviews.showMore", { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
