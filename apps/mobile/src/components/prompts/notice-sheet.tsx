import { isAvatarId } from "@fukuro/core/rewards";
import type { Notice } from "@fukuro/core/store";
import { router } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Coins from "lucide-react-native/icons/coins";
import History from "lucide-react-native/icons/history";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { InfoSheet } from "~/components/ui/message-sheet";

interface NoticeSheetProps {
  notice: Notice;
  onDismiss: () => void;
}

export function NoticeSheet({ notice, onDismiss }: NoticeSheetProps): ReactElement {
  const { t } = useTranslation();

  switch (notice.type) {
    case "changeRejected": {
      const record = t(`account.notices.records.${notice.entity}`, {
        defaultValue: t("account.notices.records.setting"),
      });
      return (
        <InfoSheet
          icon={CloudAlert}
          tone="coin"
          title={t(`account.notices.${notice.outcome}.title`, { record })}
          message={t(`account.notices.${notice.outcome}.message`, { record })}
          onDismiss={onDismiss}
        />
      );
    }
    case "purchaseRefused": {
      const { avatarId } = notice;
      const avatar = isAvatarId(avatarId) ? t(`catalog.avatars.${avatarId}`) : avatarId;
      return (
        <InfoSheet
          icon={Coins}
          tone="coin"
          title={t("account.notices.purchaseRefused.title", { avatar })}
          message={t("account.notices.purchaseRefused.message")}
          onDismiss={onDismiss}
        />
      );
    }
    case "accountDeleted":
      return (
        <InfoSheet
          icon={UserX}
          tone="foregroundMuted"
          title={t("account.notices.accountDeleted.title")}
          message={t("account.notices.accountDeleted.message")}
          onDismiss={onDismiss}
        />
      );
    case "restoreOffered":
      return (
        <ConfirmSheet
          icon={History}
          tone="coin"
          title={t("account.notices.restoreOffered.title")}
          message={t("account.notices.restoreOffered.message", { email: notice.email })}
          confirmLabel={t("account.restore.submit")}
          cancelLabel={t("account.notNow")}
          onConfirm={() => router.navigate("/restore")}
          onDismiss={onDismiss}
        />
      );
  }
}
