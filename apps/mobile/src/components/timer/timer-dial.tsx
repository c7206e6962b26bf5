import { MS_PER_MINUTE } from "@fukuro/core/dates";
import { getDailyGoalProgress, selectDailyGoalProgress } from "@fukuro/core/progress";
import {
  formatElapsedTime,
  getTimerStudyDate,
  isTimerRunning,
  type TimerState,
} from "@fukuro/core/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ProgressRing } from "~/components/ui/progress-ring";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";
import { estimateTextWidth } from "~/lib/text-width";
import { TYPE_SCALE } from "~/styles/tokens";

import { ElapsedTime } from "./elapsed-time";
import { useElapsedMs } from "./use-elapsed-ms";

const MAX_RING_SIZE = 272;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.39;
const STROKE_WIDTH = 12;
const LARGE_DIGIT_VARIANTS = ["display", "hero"] as const;

/** The ticking digits, in a ring that adds them to the day's progress toward the daily goal. */
export function TimerDial({ timer }: { timer: TimerState | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { height } = useWindowDimensions();
  const today = useToday();
  const elapsedMs = useElapsedMs(timer);
  const studyDate = timer ? getTimerStudyDate(timer, today) : today;
  const { minutes, goalMinutes } = useSelector(selectDailyGoalProgress, studyDate);
  const goal = getDailyGoalProgress(minutes + elapsedMs / MS_PER_MINUTE, goalMinutes);
  const isPaused = timer !== null && !isTimerRunning(timer);

  const size = Math.min(MAX_RING_SIZE, Math.round(height * RING_TO_WINDOW_HEIGHT_RATIO));
  const digits = formatElapsedTime(elapsedMs);
  const fittingVariant = LARGE_DIGIT_VARIANTS.find(
    (variant) => estimateTextWidth(digits, TYPE_SCALE[variant].fontSize) < size - 2 * STROKE_WIDTH,
  );

  function getCaption(): string {
    if (isPaused) return t("timer.paused");
    if (studyDate !== today) return t("timer.startedOn", { date: formatDate(studyDate) });
    if (goal.isReached) return t("home.goal.reached");
    return t("home.goal.remaining", { duration: formatDuration(Math.ceil(goal.remainingMinutes)) });
  }

  return (
    <ProgressRing
      progress={goal.ratio}
      size={size}
      strokeWidth={STROKE_WIDTH}
      color={isPaused ? "foregroundSubtle" : "accent"}
    >
      <ElapsedTime
        elapsedMs={elapsedMs}
        variant={fittingVariant ?? "title"}
        color={isPaused ? "foregroundMuted" : "foreground"}
      />
      <Text
        variant={size === MAX_RING_SIZE ? "secondary" : "caption"}
        color="foregroundMuted"
        maxFontSizeMultiplier={1.3}
        className="max-w-[75%] pt-0.5 text-center"
      >
        {getCaption()}
      </Text>
    </ProgressRing>
  );
}
