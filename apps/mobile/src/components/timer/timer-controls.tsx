import { isTimerRunning, type TimerState } from "@fukuro/core/timer";
import Check from "lucide-react-native/icons/check";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import TimerOff from "lucide-react-native/icons/timer-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { DoubleTapGuard } from "~/components/ui/double-tap-guard";

import type { TimerActions } from "./use-timer";

interface TimerControlsProps {
  timer: TimerState | null;
  actions: TimerActions;
}

export function TimerControls({ timer, actions }: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    // The minimum height is that of both rows, so that the dial does not move on Start.
    <View
      className="mt-2 min-h-28 justify-end gap-2 px-gutter"
      style={{ marginBottom: insets.bottom + 12 }}
    >
      {timer ? (
        <>
          <View className="flex-row flex-wrap gap-2">
            <View className="min-w-[48.5%] grow">
              {isTimerRunning(timer) ? (
                <Button
                  label={t("timer.pause")}
                  icon={Pause}
                  variant="secondary"
                  onPress={() => actions.onPause(timer)}
                />
              ) : (
                <Button
                  label={t("timer.resume")}
                  icon={Play}
                  variant="secondary"
                  onPress={() => actions.onResume(timer)}
                />
              )}
            </View>
            <View className="min-w-[48.5%] grow">
              <Button
                label={t("timer.finish")}
                icon={Check}
                onPress={() => actions.onFinish(timer)}
              />
            </View>
          </View>
          <DoubleTapGuard>
            <Button
              label={t("common.discard")}
              variant="ghost"
              onPress={() => setIsConfirming(true)}
            />
          </DoubleTapGuard>
        </>
      ) : (
        <Button label={t("timer.start")} icon={Play} onPress={actions.onStart} />
      )}
      {isConfirming && (
        <ConfirmSheet
          icon={TimerOff}
          title={t("timer.discard.title")}
          message={t("timer.discard.message")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("timer.discard.keep")}
          onConfirm={actions.onDiscard}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
