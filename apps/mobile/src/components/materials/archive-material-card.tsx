import { saveMaterial, setMaterialArchived } from "@fukuro/core/actions";
import type { MaterialInput } from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";
import type { UseFormHandleSubmit } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { useFinishForm } from "~/components/ui/form-screen";
import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { showToast } from "~/components/ui/toast";

interface ArchiveMaterialCardProps {
  material: Material;
  handleSubmit: UseFormHandleSubmit<MaterialInput>;
}

/** Archives or unarchives the material. It submits the form, so that no edit is lost. */
export function ArchiveMaterialCard({
  material,
  handleSubmit,
}: ArchiveMaterialCardProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const finishForm = useFinishForm();
  const { id, archived } = material;
  const actionKey = archived ? "unarchive" : "archive";
  const icon = archived ? ArchiveRestore : Archive;

  function toggleArchived(input: MaterialInput): boolean {
    if (!dispatch(saveMaterial, { ...input, id, archived: !archived }).isSaved) return false;
    showToast({
      icon,
      tone: "foregroundMuted",
      title: t(`materials.${actionKey}.done`, { material: input.name }),
      action: {
        label: t("common.undo"),
        onPress: () => dispatch(setMaterialArchived, { id, archived }),
      },
    });
    return true;
  }

  return (
    <ListCard surface="muted">
      <ListRow
        title={t(`materials.${actionKey}.label`)}
        subtitle={t(`materials.${actionKey}.description`)}
        leading={<IconTile icon={icon} tone="foregroundMuted" />}
        onPress={() => void handleSubmit((input) => finishForm(() => toggleArchived(input)))()}
      />
    </ListCard>
  );
}
