import History from "lucide-react-native/icons/history";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";

import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";

export function EmailInUseCard(): ReactElement {
  const { t } = useTranslation();
  const title = t("account.emailInUse.title");

  useEffect(() => {
    // The code was correct, and the keyboard would cover the Restore button below this card.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={t("account.emailInUse.message")}
        leading={<IconTile icon={History} tone="coin" />}
      />
    </ListCard>
  );
}
