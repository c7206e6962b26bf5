import { selectActiveMaterials, selectMaterialsById } from "@fukuro/core/materials";
import { NEW_MATERIAL_ID } from "@fukuro/core/sessions";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { MaterialPickerSheet } from "~/components/materials/material-picker-sheet";
import { Chip } from "~/components/ui/chip";
import { ChipGroup } from "~/components/ui/chip-group";
import { Field } from "~/components/ui/field";
import { useSelector } from "~/hooks/use-client";
import { useValidationMessage } from "~/hooks/use-validation-message";

import { NewMaterialFields } from "./new-material-fields";
import type { SessionFormControl } from "./session-form-control";

const MAX_CHIP_COUNT = 3;

export function SessionMaterialField({ control }: { control: SessionFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "materialId" });
  const errorMessage = useValidationMessage(fieldState.error);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const activeMaterials = useSelector(selectActiveMaterials);
  const selectedMaterial = useSelector(selectMaterialsById).get(field.value);

  // The selected material always has a chip, even if it is archived or not a recent one.
  const recentMaterials = activeMaterials.slice(0, MAX_CHIP_COUNT);
  const chipMaterials =
    selectedMaterial && !recentMaterials.includes(selectedMaterial)
      ? [...recentMaterials, selectedMaterial]
      : recentMaterials;
  const isNewMaterial = field.value === NEW_MATERIAL_ID;

  // Deleting the account on another device erases the selected material while the form is open.
  useEffect(() => {
    if (!selectedMaterial && !isNewMaterial) field.onChange(NEW_MATERIAL_ID);
  }, [selectedMaterial, isNewMaterial, field]);

  return (
    <>
      <Field label={t("sessions.material")} errorMessage={errorMessage}>
        <ChipGroup>
          {chipMaterials.map(({ id, name, type }) => (
            <Chip
              key={id}
              label={name}
              {...MATERIAL_APPEARANCE[type]}
              isSelected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
          {activeMaterials.length > MAX_CHIP_COUNT && (
            <Chip
              label={t("sessions.allMaterials", { materialCount: activeMaterials.length })}
              hasChevron
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          <Chip
            label={t("materials.new")}
            icon={Plus}
            variant="dashed"
            isSelected={isNewMaterial}
            onPress={() => field.onChange(NEW_MATERIAL_ID)}
          />
        </ChipGroup>
      </Field>
      {isNewMaterial && <NewMaterialFields control={control} />}
      {isPickerOpen && (
        <MaterialPickerSheet
          materialId={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
