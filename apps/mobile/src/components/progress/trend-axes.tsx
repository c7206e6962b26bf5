import { MINUTES_PER_HOUR } from "@fukuro/core/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/text";
import { estimateTextWidth } from "~/lib/text-width";
import { TYPE_SCALE } from "~/styles/tokens";

interface MinuteAxisProps {
  ticks: readonly number[];
  height: number;
}

export function MinuteAxis({ ticks, height }: MinuteAxisProps): ReactElement {
  const { t } = useTranslation();
  const isInHours = ticks.every((minutes) => minutes % MINUTES_PER_HOUR === 0);

  function formatTick(minutes: number): string {
    if (minutes === 0) return "0";
    if (isInHours) return t("formats.hours", { hours: minutes / MINUTES_PER_HOUR });
    return t("formats.minutes", { minutes });
  }

  return (
    <View aria-hidden className="flex-col-reverse items-end justify-between" style={{ height }}>
      {ticks.map((minutes) => (
        <AxisLabel key={minutes} label={formatTick(minutes)} />
      ))}
    </View>
  );
}

interface PeriodAxisProps {
  labels: readonly string[];
  columnWidth: number;
}

/** Shows the last label, and as many of the earlier ones as fit without overlapping. */
export function PeriodAxis({ labels, columnWidth }: PeriodAxisProps): ReactElement {
  const labelWidth = Math.max(
    ...labels.map((label) => estimateTextWidth(label, TYPE_SCALE.caption.fontSize)),
  );
  const stride = Math.ceil(labelWidth / columnWidth);

  return (
    <View className="flex-row">
      {labels.map((label, index) => (
        <View key={index} className="flex-1 items-center">
          {(labels.length - 1 - index) % stride === 0 && (
            <View className="w-16 items-center">
              <AxisLabel label={label} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" weight="regular" color="foregroundSubtle" maxFontSizeMultiplier={1}>
      {label}
    </Text>
  );
}
