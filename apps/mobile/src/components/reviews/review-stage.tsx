import { type Review, REVIEW_INTERVAL_DAYS } from "@fukuro/core/reviews";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";

/** Shows which of the five reviews this is, and how long ago the session was. */
export function ReviewStage({ review: { task, session } }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { formatDaysAgo } = useFormatters();

  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
      <View
        role="img"
        aria-label={t("reviews.stage", { stage: task.stage })}
        className="flex-row gap-[3px] py-1.5"
      >
        {REVIEW_INTERVAL_DAYS.map((dayCount, index) => (
          <View
            key={dayCount}
            className={clsx(
              "h-1 w-3 rounded-full",
              index < task.stage ? "bg-accent" : "bg-borderStrong",
            )}
          />
        ))}
      </View>
      <Text variant="caption" color="foregroundSubtle">
        {formatDaysAgo(session.studyDate)}
      </Text>
    </View>
  );
}
