import { saveMaterial } from "@fukuro/core/actions";
import {
  createMaterialFormSchema,
  DEFAULT_MATERIAL_TYPE,
  selectMaterialSummary,
} from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { FormScreen } from "~/components/ui/form-screen";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { useSelector, useStoreState } from "~/hooks/use-client";

import { ArchiveMaterialCard } from "./archive-material-card";
import { DeleteMaterialButton } from "./delete-material-button";
import { MaterialNameField, MaterialTypeField } from "./material-fields";

interface MaterialFormProps {
  /** The material to edit, as it was when the form opened. */
  material?: Material;
}

export function MaterialForm({ material }: MaterialFormProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const tables = useStoreState((state) => state.tables);
  const summary = useSelector(selectMaterialSummary, material?.id ?? "");
  const hasSessions = summary !== undefined && summary.sessionCount > 0;
  const form = useForm({
    resolver: zodResolver(createMaterialFormSchema(tables, material?.name)),
    defaultValues: { name: material?.name ?? "", type: material?.type ?? DEFAULT_MATERIAL_TYPE },
  });

  return (
    <FormScreen
      title={material ? t("materials.edit") : t("materials.new")}
      form={form}
      headerAction={material && !hasSessions && <DeleteMaterialButton material={material} />}
      onSave={(input) => {
        const { isSaved } = dispatch(saveMaterial, { ...input, id: material?.id });
        if (isSaved) showToast({ title: t("materials.saved", { material: input.name }) });
        return isSaved;
      }}
    >
      <MaterialNameField control={form.control} name="name" autoFocus={!material} />
      <MaterialTypeField control={form.control} name="type" />
      {material && (
        <View className="gap-3 pt-2">
          <ArchiveMaterialCard material={material} handleSubmit={form.handleSubmit} />
          {hasSessions && (
            <Text variant="caption" color="foregroundSubtle" className="text-center">
              {t("materials.delete.unavailable")}
            </Text>
          )}
        </View>
      )}
    </FormScreen>
  );
}
