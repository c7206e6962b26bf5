import type { LocalDate } from "@fukuro/core/dates";
import { REVIEW_INTERVAL_DAYS } from "@fukuro/core/reviews";
import { selectStudyTotals } from "@fukuro/core/sessions";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { EmptyState } from "~/components/ui/empty-state";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

import { ForgettingCurve } from "./forgetting-curve";

export function NoReviewsCard({
  nextReviewDate,
}: {
  nextReviewDate: LocalDate | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatters();
  const { sessionCount } = useSelector(selectStudyTotals);
  if (sessionCount === 0) return <ReviewIntroductionCard />;

  return (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title={t("reviews.empty.title")}
      message={
        nextReviewDate
          ? t("reviews.empty.nextReview", { date: formatDayLabel(nextReviewDate) })
          : t("reviews.empty.noneScheduled")
      }
    />
  );
}

function ReviewIntroductionCard(): ReactElement {
  const { t } = useTranslation();
  const dayLabels = REVIEW_INTERVAL_DAYS.map((dayCount) =>
    t("reviews.introduction.day", { dayCount }),
  );

  return (
    <Card>
      <View className="gap-5 py-2">
        <ForgettingCurve labels={[t("reviews.introduction.studyDay"), ...dayLabels]} />
        <View className="max-w-[280px] gap-2 self-center">
          <Text weight="semibold" className="max-w-[240px] self-center text-center">
            {t("reviews.introduction.title")}
          </Text>
          <Text variant="secondary" color="foregroundMuted" className="text-center">
            {t("reviews.introduction.message")}
          </Text>
        </View>
      </View>
    </Card>
  );
}
