import { RECENT_DAY_COUNT, selectReviewStats } from "@fukuro/core/progress";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { ListRow } from "~/components/ui/list-row";
import { ProgressRing } from "~/components/ui/progress-ring";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";

export function ReviewCompletion(): ReactElement {
  const { t } = useTranslation();
  const { doneCount, totalCount, completionPercent, dueTomorrowCount } = useSelector(
    selectReviewStats,
    useToday(),
  );

  return (
    <Section
      title={t("progress.reviews.title")}
      detail={t("progress.reviews.period", { dayCount: RECENT_DAY_COUNT })}
    >
      <Card accessible hasPadding={false}>
        <ListRow
          title={
            totalCount > 0
              ? t("progress.reviews.completion", { doneCount, count: totalCount })
              : t("progress.reviews.empty")
          }
          subtitle={
            dueTomorrowCount > 0
              ? t("progress.reviews.dueTomorrow", { reviewCount: dueTomorrowCount })
              : t("progress.reviews.noneDueTomorrow")
          }
          leading={
            <ProgressRing progress={(completionPercent ?? 0) / 100} size={56} strokeWidth={6}>
              {completionPercent !== null ? (
                <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
                  {`${completionPercent}%`}
                </Text>
              ) : (
                <Icon icon={Repeat} size={18} color="foregroundSubtle" />
              )}
            </ProgressRing>
          }
        />
      </Card>
    </Section>
  );
}
