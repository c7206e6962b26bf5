import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

import { Figure, type FigureProps } from "./figure";

/** Splits a Japanese range between its dates. As one text, it would wrap inside a date. */
const RANGE_BREAK_PATTERN = /(?=〜)/;

interface StatCardProps extends FigureProps {
  label: string;
  detail: string;
}

export function StatCard({ label, value, detail, trailing }: StatCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card
      accessible
      role="group"
      aria-label={t("progress.stats.label", { label, value, detail })}
      hasPadding={false}
      className="flex-1 gap-px py-3 pl-3.5 pr-1.5"
    >
      <Text variant="caption" color="foregroundSubtle">
        {label}
      </Text>
      <Figure value={value} trailing={trailing} />
      <View className="flex-row flex-wrap">
        {detail.split(RANGE_BREAK_PATTERN).map((part) => (
          <Text
            key={part}
            variant="caption"
            weight="regular"
            color="foregroundMuted"
            className="shrink"
          >
            {part}
          </Text>
        ))}
      </View>
    </Card>
  );
}
