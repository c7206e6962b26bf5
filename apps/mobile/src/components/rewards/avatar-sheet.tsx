import { buyAvatar, equipAvatar } from "@fukuro/core/actions";
import type { AvatarItem } from "@fukuro/core/rewards";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { DoubleTapGuard } from "~/components/ui/double-tap-guard";
import { Sheet, useSheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { playSelectionHaptic, playSuccessHaptic } from "~/lib/haptics";

import { AvatarPreview } from "./avatar-preview";
import { BalanceCard, MissingCoinsCard } from "./purchase-cards";

interface AvatarSheetProps {
  avatar: AvatarItem;
  onDismiss: () => void;
}

/** Buys an avatar, and then offers to use it. */
export function AvatarSheet({ avatar, onDismiss }: AvatarSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const sheet = useSheet(onDismiss);
  const { id: avatarId, price, isOwned, missingCoins } = avatar;
  // Equipping closes the sheet, and its content must not change while it slides out.
  const [{ isOwned: wasOwned, isEquipped: wasEquipped }] = useState(avatar);
  const isNewlyOwned = isOwned && !wasOwned;
  const name = t(`catalog.avatars.${avatarId}`);
  const purchaseMessage = t("rewards.purchase.completed", { name });

  function handleBuy(): void {
    const outcome = dispatch(buyAvatar, { avatarId });
    if (!outcome.isSaved || outcome.result.status !== "purchased") return;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(purchaseMessage);
  }

  function handleEquip(): void {
    if (!dispatch(equipAvatar, { avatarId }).isSaved) return;
    playSelectionHaptic();
    sheet.close();
  }

  function renderButton(): ReactElement {
    if (!isOwned) {
      const label = t("rewards.purchase.buy", { price });
      return <Button label={label} disabled={missingCoins > 0} onPress={handleBuy} />;
    }
    if (wasEquipped) {
      return <Button label={t("common.close")} variant="secondary" onPress={() => sheet.close()} />;
    }
    const equipButton = <Button label={t("rewards.equipLabel", { name })} onPress={handleEquip} />;
    return isNewlyOwned ? <DoubleTapGuard>{equipButton}</DoubleTapGuard> : equipButton;
  }

  return (
    <Sheet controller={sheet} title={name} isTitleHidden>
      <AvatarPreview avatarId={avatarId} isCelebrating={isNewlyOwned} />
      <View className="items-center gap-1">
        <Text
          role="heading"
          variant="title"
          color={isNewlyOwned ? "coin" : "foreground"}
          className="text-center"
        >
          {isNewlyOwned ? purchaseMessage : name}
        </Text>
        <Text variant="secondary" color="foregroundMuted" className="mb-1 text-center">
          {t(`rewards.avatars.descriptions.${avatarId}`)}
        </Text>
        {isOwned && wasEquipped && <Badge label={t("rewards.equipped")} icon={Check} />}
      </View>
      {missingCoins > 0 && <MissingCoinsCard price={price} missingCoins={missingCoins} />}
      {missingCoins === 0 && !wasOwned && <BalanceCard pendingCost={isOwned ? 0 : price} />}
      {renderButton()}
    </Sheet>
  );
}
