import { deleteSession } from "@fukuro/core/actions";
import type { StudySession } from "@fukuro/core/records";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { FormDeleteButton } from "~/components/ui/form-delete-button";

import { DeleteSessionSheet } from "./delete-session-sheet";

export function DeleteSessionButton({ session }: { session: StudySession }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();

  return (
    <FormDeleteButton
      label={t("sessions.delete.label")}
      onDelete={() => dispatch(deleteSession, session).isSaved}
      renderConfirmSheet={(sheetProps) => <DeleteSessionSheet session={session} {...sheetProps} />}
    />
  );
}
