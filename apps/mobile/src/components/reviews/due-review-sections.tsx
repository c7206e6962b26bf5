import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "~/components/ui/section";

import { NoReviewsCard } from "./no-reviews-card";
import { OverdueReviewList } from "./overdue-review-list";
import { ReviewList } from "./review-list";
import { useDueReviews } from "./use-due-reviews";

export function DueReviewSections(): ReactElement {
  const { t } = useTranslation();
  const { dueToday, overdue, nextReviewDate, controls } = useDueReviews();

  if (dueToday.length === 0 && overdue.length === 0) {
    return (
      <Section title={t("reviews.due")}>
        <NoReviewsCard nextReviewDate={nextReviewDate} />
      </Section>
    );
  }

  return (
    <>
      {dueToday.length > 0 && (
        <Section
          title={t("reviews.due")}
          detail={t("reviews.remaining", { reviewCount: dueToday.length })}
        >
          <ReviewList reviews={dueToday} controls={controls} />
        </Section>
      )}
      {overdue.length > 0 && <OverdueReviewList reviews={overdue} controls={controls} />}
    </>
  );
}
