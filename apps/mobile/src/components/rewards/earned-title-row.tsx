import { equipTitle } from "@fukuro/core/actions";
import { selectEquippedTitleId, type TitleId } from "@fukuro/core/rewards";
import Award from "lucide-react-native/icons/award";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { DoubleTapGuard } from "~/components/ui/double-tap-guard";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { useSelector } from "~/hooks/use-client";
import { useIsCompact } from "~/hooks/use-is-compact";
import { playSelectionHaptic } from "~/lib/haptics";

interface EarnedTitleRowProps {
  titleId: TitleId;
  /** Defaults to the title's unlock condition. */
  subtitle?: string;
}

export function EarnedTitleRow({ titleId, subtitle }: EarnedTitleRowProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const isCompact = useIsCompact();
  const isEquipped = useSelector(selectEquippedTitleId) === titleId;
  const name = t(`catalog.titles.${titleId}.name`);

  function setEquippedTitle(nextTitleId: TitleId | null): void {
    if (dispatch(equipTitle, { titleId: nextTitleId }).isSaved) playSelectionHaptic();
  }

  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? t(`catalog.titles.${titleId}.condition`)}
      leading={!isCompact && <IconTile icon={Award} tone="coin" />}
      action={
        isEquipped ? (
          <View className="-mr-3 flex-row items-center">
            <Badge label={t("rewards.equipped")} icon={Check} />
            <DoubleTapGuard>
              <IconButton
                icon={X}
                variant="ghost"
                label={t("rewards.titles.unequipLabel", { name })}
                onPress={() => setEquippedTitle(null)}
              />
            </DoubleTapGuard>
          </View>
        ) : (
          <Button
            label={t("rewards.equip")}
            aria-label={t("rewards.equipLabel", { name })}
            variant="secondary"
            shape="pill"
            onPress={() => setEquippedTitle(titleId)}
          />
        )
      }
    />
  );
}
