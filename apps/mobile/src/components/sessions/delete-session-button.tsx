import { deleteSession } from "@fukuro/core/actions";
import type { StudySession } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { useFinishForm } from "~/components/ui/form-screen";
import { IconButton } from "~/components/ui/icon-button";

import { DeleteSessionSheet } from "./delete-session-sheet";

export function DeleteSessionButton({ session }: { session: StudySession }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const finishForm = useFinishForm();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("sessions.delete.label")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteSessionSheet
          session={session}
          onConfirm={() => finishForm(() => dispatch(deleteSession, session).isSaved)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
