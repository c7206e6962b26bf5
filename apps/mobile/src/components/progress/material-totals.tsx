import { type MaterialSummary, selectMaterialSummaries } from "@fukuro/core/materials";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { Card } from "~/components/ui/card";
import { ExpandButton } from "~/components/ui/expand-button";
import { Icon } from "~/components/ui/icon";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

const COLLAPSED_ROW_COUNT = 5;

export function MaterialTotals(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const summaries = useSelector(selectMaterialSummaries).filter(
    ({ sessionCount }) => sessionCount > 0,
  );
  const visibleSummaries = isExpanded ? summaries : summaries.slice(0, COLLAPSED_ROW_COUNT);
  const maxMinutes = Math.max(...summaries.map(({ totalMinutes }) => totalMinutes));

  return (
    <Section title={t("progress.materials.title")} detail={t("progress.materials.period")}>
      <Card className="gap-4">
        {visibleSummaries.map((summary) => (
          <MaterialTotalRow key={summary.material.id} summary={summary} maxMinutes={maxMinutes} />
        ))}
        {visibleSummaries.length < summaries.length && (
          <View className="-my-2.5">
            <ExpandButton
              label={t("common.showAll", { rowCount: summaries.length })}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </Card>
    </Section>
  );
}

interface MaterialTotalRowProps {
  summary: MaterialSummary;
  /** The minutes of a full bar. */
  maxMinutes: number;
}

function MaterialTotalRow({ summary, maxMinutes }: MaterialTotalRowProps): ReactElement {
  const { formatDuration } = useFormatters();
  const { material, totalMinutes } = summary;
  const { icon, tone } = MATERIAL_APPEARANCE[material.type];

  return (
    <View accessible role="group" className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={16} color={tone} />
        <Text variant="secondary" weight="medium" numberOfLines={2} className="flex-1">
          {material.name}
        </Text>
        <Text
          variant="secondary"
          color="foregroundMuted"
          isTabular
          className="max-w-[50%] text-right"
        >
          {formatDuration(totalMinutes)}
        </Text>
      </View>
      <ProgressBar progress={totalMinutes / maxMinutes} tone={tone} />
    </View>
  );
}
