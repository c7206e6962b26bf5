import type { LockedTitle } from "@fukuro/core/rewards";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useIsCompact } from "~/hooks/use-is-compact";

export function LockedTitleRow({ title }: { title: LockedTitle }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  const { id, value, threshold, ratio } = title;
  const name = t(`catalog.titles.${id}.name`);
  const condition = t(`catalog.titles.${id}.condition`);

  return (
    <View
      accessible
      role="group"
      aria-label={t("rewards.titles.progressLabel", { name, condition, value, threshold })}
    >
      <ListRow title={name} leading={!isCompact && <IconTile icon={Lock} tone="foregroundMuted" />}>
        <View className="mb-1.5 flex-row items-end gap-2">
          <Text variant="secondary" color="foregroundMuted" className="flex-1">
            {condition}
          </Text>
          <Text variant="caption" color="foregroundMuted" isTabular className="pb-px">
            {formatNumber(value)}
          </Text>
        </View>
        <ProgressBar progress={ratio} />
      </ListRow>
    </View>
  );
}
