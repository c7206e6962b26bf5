import { deleteMaterial } from "@fukuro/core/actions";
import { selectMaterialSummary } from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { useFinishForm } from "~/components/ui/form-screen";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { useSelector } from "~/hooks/use-client";

/** For a material with sessions, it shows why there is no button. */
export function DeleteMaterialButton({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const finishForm = useFinishForm();
  const sessionCount = useSelector(selectMaterialSummary, material.id)?.sessionCount ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);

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

  if (sessionCount > 0) {
    return (
      <Text variant="caption" color="foregroundSubtle" className="text-center">
        {t("materials.delete.unavailable")}
      </Text>
    );
  }

  return (
    <>
      <Button
        label={t("materials.delete.label")}
        icon={Trash}
        variant="dangerLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          title={t("materials.delete.title")}
          message={t("materials.delete.message", { material: material.name })}
          confirmLabel={t("common.delete")}
          onConfirm={() => finishForm(commitDeletion)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
