import { isTimerRunning, type TimerState } from "@fukuro/core/timer";
import { clsx } from "clsx";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";

import { ElapsedTime } from "./elapsed-time";
import { openTimer } from "./timer-route";
import { useElapsedMs } from "./use-elapsed-ms";
import { useTimer } from "./use-timer";

/** Shows the timer on Home while it runs or is paused. */
export function ActiveTimerCard(): ReactElement | null {
  const { t } = useTranslation();
  const { timer, material, actions } = useTimer();
  if (!timer) return null;

  const isRunning = isTimerRunning(timer);
  const status = isRunning ? t("timer.running") : t("timer.paused");

  return (
    <View
      className={clsx(
        "flex-row items-center rounded-card border bg-card pr-4",
        isRunning ? "border-accent/60" : "border-border",
      )}
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-3 active:opacity-60"
        onPress={openTimer}
      >
        <IconTile icon={Timer} tone={isRunning ? "accent" : "foregroundMuted"} />
        <View className="flex-1">
          <LiveElapsedTime timer={timer} />
          <Text variant="secondary" color="foregroundMuted" numberOfLines={2}>
            {material ? `${status} · ${material.name}` : status}
          </Text>
        </View>
      </Pressable>
      {isRunning ? (
        <IconButton icon={Pause} label={t("timer.pause")} onPress={() => actions.onPause(timer)} />
      ) : (
        <IconButton icon={Play} label={t("timer.resume")} onPress={() => actions.onResume(timer)} />
      )}
    </View>
  );
}

/** A separate component, so that a tick does not render the whole card. */
function LiveElapsedTime({ timer }: { timer: TimerState }): ReactElement {
  return <ElapsedTime elapsedMs={useElapsedMs(timer)} variant="heading" />;
}
