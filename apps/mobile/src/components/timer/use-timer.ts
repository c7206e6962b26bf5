import { selectMaterialSummaryOrDefault } from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import {
  getTimerMinutes,
  getTimerStudyDate,
  pauseTimer,
  resumeTimer,
  startTimer,
  type TimerState,
} from "@fukuro/core/timer";
import { router } from "expo-router";
import { useState } from "react";

import { openSessionForm } from "~/components/sessions/session-route";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { useSelector, useStoreState } from "~/hooks/use-client";
import { useServices } from "~/hooks/use-services";
import { useToday } from "~/hooks/use-today";
import { playSelectionHaptic } from "~/lib/haptics";

export interface TimerActions {
  onMaterialChange: (materialId: string) => void;
  onStart: () => void;
  onPause: (timer: TimerState) => void;
  onResume: (timer: TimerState) => void;
  /** Pauses the timer and opens the session form, whose Save clears it. */
  onFinish: (timer: TimerState) => void;
  onDiscard: () => void;
}

interface TimerController {
  /** Null before Start. */
  timer: TimerState | null;
  /** Undefined while the user has no active material. */
  material: Material | undefined;
  actions: TimerActions;
}

/** Reads and writes the stored timer. It does not tick: `useElapsedMs` does. */
export function useTimer(): TimerController {
  const { clock } = useServices();
  const today = useToday();
  const { updateDeviceState } = useStoreActions();
  const timer = useStoreState((state) => state.deviceState.timer);
  const [materialIdBeforeStart, setMaterialIdBeforeStart] = useState<string | null>(null);
  const materialId = timer ? timer.materialId : materialIdBeforeStart;
  const material = useSelector(selectMaterialSummaryOrDefault, materialId)?.material;

  function saveTimer(nextTimer: TimerState | null): boolean {
    playSelectionHaptic();
    return updateDeviceState({ timer: nextTimer }).isSaved;
  }

  function handleMaterialChange(nextMaterialId: string): void {
    if (timer) saveTimer({ ...timer, materialId: nextMaterialId });
    else setMaterialIdBeforeStart(nextMaterialId);
  }

  function handleFinish(currentTimer: TimerState): void {
    const now = clock.now();
    if (!saveTimer(pauseTimer(currentTimer, now))) return;
    openSessionForm({
      source: "timer",
      materialId: material?.id,
      studyDate: getTimerStudyDate(currentTimer, today),
      minutes: String(getTimerMinutes(currentTimer, now)),
    });
  }

  function handleDiscard(): void {
    if (saveTimer(null)) router.dismissTo("/");
  }

  return {
    timer,
    material,
    actions: {
      onMaterialChange: handleMaterialChange,
      onStart: () => saveTimer(startTimer(material?.id ?? null, clock.now(), today)),
      onPause: (currentTimer) => saveTimer(pauseTimer(currentTimer, clock.now())),
      onResume: (currentTimer) => saveTimer(resumeTimer(currentTimer, clock.now())),
      onFinish: handleFinish,
      onDiscard: handleDiscard,
    },
  };
}
