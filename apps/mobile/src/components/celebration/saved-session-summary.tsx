import type { SaveSessionResult } from "@fukuro/core/actions";
import { getReviewSchedule } from "@fukuro/core/reviews";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ForgettingCurve } from "~/components/reviews/forgetting-curve";
import { CoinIcon } from "~/components/rewards/coin-icon";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { CelebrationHeader } from "./celebration-header";

export function SavedSessionSummary({ result }: { result: SaveSessionResult }): ReactElement {
  const { session, material, coinsEarned, isCoinCapApplied, hasCrossedDailyGoal, nextReviewDate } =
    result;
  const { t } = useTranslation();
  const { formatDuration, formatCompactMonthDay } = useFormatters();
  const today = useToday();

  const messageParts = [
    t("celebration.session", {
      duration: formatDuration(session.minutes),
      material: material.name,
    }),
    hasCrossedDailyGoal && t("celebration.goalReached"),
    isCoinCapApplied && t("sessions.saved.coinCap"),
  ];
  const curveDates = [
    session.studyDate,
    ...getReviewSchedule(session.studyDate).map(({ dueDate }) => dueDate),
  ];

  return (
    <>
      <CelebrationHeader
        icon={
          coinsEarned > 0 ? <CoinIcon size={56} /> : <Icon icon={Check} size={40} color="coin" />
        }
        title={
          coinsEarned > 0 ? t("common.coinsEarned", { coins: coinsEarned }) : t("celebration.label")
        }
        message={messageParts.filter(Boolean).join("\n")}
      />
      {nextReviewDate && (
        <Card surface="muted" className="gap-3">
          <Text variant="label" color="foregroundSubtle">
            {t("reviews.schedule")}
          </Text>
          <ForgettingCurve
            labels={curveDates.map((date) =>
              date === today ? t("formats.today") : formatCompactMonthDay(date),
            )}
          />
        </Card>
      )}
    </>
  );
}
