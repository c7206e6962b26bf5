import type { Material } from "@fukuro/core/records";
import { isTimerRunning, type TimerState } from "@fukuro/core/timer";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { MaterialPickerSheet } from "~/components/materials/material-picker-sheet";
import { Chip } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";

import { TimerDial } from "./timer-dial";

interface TimerDisplayProps {
  timer: TimerState | null;
  material: Material | undefined;
  onMaterialChange: (materialId: string) => void;
}

export function TimerDisplay({
  timer,
  material,
  onMaterialChange,
}: TimerDisplayProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isPaused = timer !== null && !isTimerRunning(timer);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-gutter pb-3">
      {material ? (
        <Chip
          label={material.name}
          aria-label={t("timer.materialLabel", { material: material.name })}
          {...MATERIAL_APPEARANCE[material.type]}
          variant="card"
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Hint text={t("timer.noMaterial")} />
      )}
      <Spacer />
      <TimerDial timer={timer} />
      <Spacer />
      <Hint text={isPaused ? t("timer.pausedHint") : t("timer.backgroundHint")} />
      {isPickerOpen && (
        <MaterialPickerSheet
          materialId={material?.id ?? null}
          onChange={onMaterialChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollView>
  );
}

/** A gap that narrows on a short screen. */
function Spacer(): ReactElement {
  return <View className="max-h-9 min-h-2 grow" />;
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="foregroundMuted" className="text-center">
      {text}
    </Text>
  );
}
