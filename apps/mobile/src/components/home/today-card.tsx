import { selectDailyGoalProgress } from "@fukuro/core/progress";
import { selectStudyTotals } from "@fukuro/core/sessions";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { ProgressRing } from "~/components/ui/progress-ring";
import { ScalePressable } from "~/components/ui/scale-pressable";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useIsCompact } from "~/hooks/use-is-compact";
import { useToday } from "~/hooks/use-today";

import { WeekHeatmap } from "./week-heatmap";

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  const { sessionCount } = useSelector(selectStudyTotals);
  const { minutes, goalMinutes, remainingMinutes, ratio, percent, isReached } = useSelector(
    selectDailyGoalProgress,
    useToday(),
  );

  function getGoalMessage(): string {
    if (minutes === 0) return t("home.goal.notStarted");
    if (isReached) return t("home.goal.reached");
    return t("home.goal.remaining", { duration: formatDuration(remainingMinutes) });
  }

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="label" color="foregroundSubtle">
            {t("formats.today")}
          </Text>
          <Text variant="hero">
            {formatNumber(minutes)}
            <Text variant="unit" color="foregroundSubtle">{` ${t("formats.minuteUnit")}`}</Text>
          </Text>
          <Text variant="secondary" color="foregroundMuted">
            {getGoalMessage()}
          </Text>
        </View>
        <ScalePressable
          aria-label={t("home.goal.ringLabel", { duration: formatDuration(goalMinutes), percent })}
          onPress={() => router.navigate("/daily-goal")}
        >
          <ProgressRing progress={ratio} size={isCompact ? 68 : 80} strokeWidth={isCompact ? 7 : 9}>
            {isReached ? (
              <Icon icon={Check} size={28} color="accent" />
            ) : (
              <Text
                weight="semibold"
                color={minutes > 0 ? "foreground" : "foregroundSubtle"}
                maxFontSizeMultiplier={1.2}
              >
                {`${percent}%`}
              </Text>
            )}
          </ProgressRing>
        </ScalePressable>
      </View>
      {sessionCount > 0 && <WeekHeatmap />}
    </Card>
  );
}
