import type { HeatmapLevel } from "@fukuro/core/progress";
import { selectEquippedAvatarId } from "@fukuro/core/rewards";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HEATMAP_COLORS } from "~/components/calendar/heatmap-cell";
import { Avatar } from "~/components/rewards/avatar";
import { AddSessionButton } from "~/components/sessions/add-session-button";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useColors } from "~/hooks/use-colors";

/** The columns illustrate growth and are not data. */
const COLUMN_LEVELS: readonly HeatmapLevel[] = [1, 2, 3, 4];
const HEIGHT_PER_LEVEL = 20;
const COLUMN_WIDTH = 48;

/** Shown at the top of Progress until the first session is saved. */
export function ProgressIntroductionCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-4">
      <GrowthIllustration />
      <View className="max-w-[290px] gap-1 self-center">
        <Text role="heading" variant="heading" className="text-center">
          {t("progress.introduction.title")}
        </Text>
        <Text variant="secondary" color="foregroundMuted" className="text-center">
          {t("progress.introduction.message")}
        </Text>
      </View>
      <AddSessionButton shape="block" />
    </Card>
  );
}

function GrowthIllustration(): ReactElement {
  const colors = useColors();
  const avatarId = useSelector(selectEquippedAvatarId);

  return (
    <View aria-hidden className="flex-row items-end justify-center gap-1.5 pt-2">
      {COLUMN_LEVELS.map((level, index) => (
        <View key={level} className="items-center gap-1">
          {index === 0 && <Avatar avatarId={avatarId} size={COLUMN_WIDTH} />}
          {index === COLUMN_LEVELS.length - 1 && <Icon icon={Trophy} size={28} color="coin" />}
          <View
            className="rounded-lg"
            style={{
              width: COLUMN_WIDTH,
              height: level * HEIGHT_PER_LEVEL,
              backgroundColor: colors[HEATMAP_COLORS[level].fill],
            }}
          />
        </View>
      ))}
    </View>
  );
}
