import {
  formatTimeOfDay,
  formatTimePart,
  parseTimeOfDay,
  stepTimeOfDay,
  type TimeOfDay,
} from "@fukuro/core/settings";
import { clsx } from "clsx";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { Chip } from "~/components/ui/chip";
import { Field } from "~/components/ui/field";
import { IconButton } from "~/components/ui/icon-button";
import { ScalePressable } from "~/components/ui/scale-pressable";
import { Text } from "~/components/ui/text";
import { playSelectionHaptic } from "~/lib/haptics";

type TimePart = keyof TimeOfDay;

// Both grids have four rows, so the sheet keeps its height.
const GRIDS = {
  hour: { options: Array.from({ length: 24 }, (_, index) => index), cellClassName: "w-[16.66%]" },
  minute: {
    options: Array.from({ length: 12 }, (_, index) => index * 5),
    cellClassName: "w-[33.33%]",
  },
};

interface TimePickerProps {
  /** `HH:mm` */
  value: string;
  onChange: (value: string) => void;
}

/** Two taps set the hour and a multiple of five minutes. The steppers reach every other minute. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [activePart, setActivePart] = useState<TimePart>("hour");
  const time = parseTimeOfDay(value);
  const { options, cellClassName } = GRIDS[activePart];

  function setTime(nextTime: TimeOfDay): void {
    const nextValue = formatTimeOfDay(nextTime);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(nextValue);
    onChange(nextValue);
  }

  return (
    <View className="gap-4">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={Minus}
          label={t("settings.timePicker.earlier")}
          onPress={() => setTime(stepTimeOfDay(time, -1))}
        />
        <View role="tablist" className="flex-row items-center gap-1">
          <TimePartTab part="hour" time={time} activePart={activePart} onSelect={setActivePart} />
          <Text aria-hidden variant="title" color="foregroundSubtle">
            :
          </Text>
          <TimePartTab part="minute" time={time} activePart={activePart} onSelect={setActivePart} />
        </View>
        <IconButton
          icon={Plus}
          label={t("settings.timePicker.later")}
          onPress={() => setTime(stepTimeOfDay(time, 1))}
        />
      </View>
      <Field label={t(`settings.timePicker.${activePart}.label`)}>
        <View role="radiogroup" className="-m-1 flex-row flex-wrap">
          {options.map((option) => (
            <View key={option} className={clsx("px-1", cellClassName)}>
              <Chip
                label={formatTimePart(option)}
                aria-label={formatTimeOfDay({ ...time, [activePart]: option })}
                isCompact
                isSelected={option === time[activePart]}
                onPress={() => {
                  setTime({ ...time, [activePart]: option });
                  setActivePart("minute");
                }}
              />
            </View>
          ))}
        </View>
      </Field>
    </View>
  );
}

interface TimePartTabProps {
  part: TimePart;
  time: TimeOfDay;
  activePart: TimePart;
  onSelect: (part: TimePart) => void;
}

function TimePartTab({ part, time, activePart, onSelect }: TimePartTabProps): ReactElement {
  const { t } = useTranslation();
  const isActive = part === activePart;

  return (
    <ScalePressable
      role="tab"
      aria-selected={isActive}
      aria-label={t(`settings.timePicker.${part}.value`, { value: time[part] })}
      className={clsx(
        "min-w-[76px] items-center rounded-field border py-2.5",
        isActive ? "border-accent bg-accentFill/15" : "border-border bg-muted",
      )}
      onPress={() => onSelect(part)}
    >
      <Text variant="hero" isTabular>
        {formatTimePart(time[part])}
      </Text>
    </ScalePressable>
  );
}
