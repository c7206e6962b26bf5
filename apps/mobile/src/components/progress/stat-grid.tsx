import { MINUTES_PER_HOUR } from "@fukuro/core/dates";
import {
  RECENT_DAY_COUNT,
  selectBestStreak,
  selectCurrentStreak,
  selectRecentRecordedDayCount,
} from "@fukuro/core/progress";
import { selectStudyTotals } from "@fukuro/core/sessions";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { StatCard } from "./stat-card";

const MIN_TRUNCATED_MINUTES = 100 * MINUTES_PER_HOUR;

/** A long total shows whole hours, so that it fits one line. The card's detail stays exact. */
function truncateLongTotal(minutes: number): number {
  return minutes < MIN_TRUNCATED_MINUTES ? minutes : minutes - (minutes % MINUTES_PER_HOUR);
}

export function StatGrid(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useFormatters();
  const today = useToday();
  const { totalMinutes, sessionCount, recordedDayCount } = useSelector(selectStudyTotals);
  const recentDayCount = useSelector(selectRecentRecordedDayCount, today);
  const currentStreak = useSelector(selectCurrentStreak, today);
  const bestStreak = useSelector(selectBestStreak);

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <StatCard
          label={t("progress.stats.totalTime")}
          value={formatDuration(truncateLongTotal(totalMinutes))}
          detail={
            totalMinutes < MINUTES_PER_HOUR
              ? t("progress.sessions", { count: sessionCount })
              : t("progress.minutes", { count: totalMinutes })
          }
        />
        <StatCard
          label={t("progress.stats.recordedDays")}
          value={t("progress.days", { count: recordedDayCount })}
          detail={t("progress.stats.recentDays", {
            dayCount: recentDayCount,
            periodDayCount: RECENT_DAY_COUNT,
          })}
        />
      </View>
      <View className="flex-row gap-2">
        <StatCard
          label={t("progress.stats.currentStreak")}
          value={t("progress.days", { count: currentStreak?.dayCount ?? 0 })}
          detail={
            currentStreak
              ? t("progress.stats.streakStart", { date: formatDate(currentStreak.startDate) })
              : t("progress.stats.noCurrentStreak")
          }
          trailing={currentStreak && <Icon icon={Flame} size={18} color="coin" />}
        />
        <StatCard
          label={t("progress.stats.bestStreak")}
          value={t("progress.days", { count: bestStreak?.dayCount ?? 0 })}
          detail={bestStreak ? formatDateRange(bestStreak) : t("progress.stats.noBestStreak")}
        />
      </View>
    </View>
  );
}
