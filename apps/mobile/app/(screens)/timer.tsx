import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimerControls } from "~/components/timer/timer-controls";
import { TimerDisplay } from "~/components/timer/timer-display";
import { useTimer } from "~/components/timer/use-timer";
import { Screen } from "~/components/ui/screen";
import { StackHeader } from "~/components/ui/screen-header";

export default function TimerRoute(): ReactElement {
  const { t } = useTranslation();
  const { timer, material, actions } = useTimer();

  return (
    <Screen>
      <StackHeader title={t("timer.title")} />
      <TimerDisplay timer={timer} material={material} onMaterialChange={actions.onMaterialChange} />
      <TimerControls timer={timer} actions={actions} />
    </Screen>
  );
}
