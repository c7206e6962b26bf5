import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

import { Figure, type FigureProps } from "./figure";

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
      <Text variant="caption" weight="regular" color="foregroundMuted">
        {detail}
      </Text>
    </Card>
  );
}
