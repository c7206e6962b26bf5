import { deleteMaterial } from "@fukuro/core/actions";
import type { Material } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { FormDeleteButton } from "~/components/ui/form-delete-button";
import { showToast } from "~/components/ui/toast";

export function DeleteMaterialButton({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();

  function commitDeletion(): boolean {
    const outcome = dispatch(deleteMaterial, material);
    if (!outcome.isSaved || outcome.result.status !== "deleted") return false;
    showToast({
      icon: Trash,
      tone: "foregroundMuted",
      title: t("materials.delete.done", { material: material.name }),
    });
    return true;
  }

  return (
    <FormDeleteButton
      label={t("materials.delete.label")}
      onDelete={commitDeletion}
      renderConfirmSheet={(sheetProps) => (
        <ConfirmSheet
          icon={Trash}
          title={t("materials.delete.title")}
          message={t("materials.delete.message", { material: material.name })}
          confirmLabel={t("common.delete")}
          {...sheetProps}
        />
      )}
    />
  );
}
