import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";

import { LocalDataSummary } from "./local-data-summary";

interface ReplaceDataSheetProps {
  email: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ReplaceDataSheet({ email, ...callbacks }: ReplaceDataSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("account.replace.title")}
      message={t("account.replace.message", { email })}
      confirmLabel={t("account.replace.confirm")}
      {...callbacks}
    >
      <LocalDataSummary />
    </ConfirmSheet>
  );
}
