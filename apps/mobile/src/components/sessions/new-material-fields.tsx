import { selectMaterialByName } from "@fukuro/core/materials";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MaterialNameField, MaterialTypeField } from "~/components/materials/material-fields";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";

import type { SessionFormControl } from "./session-form-control";

/** If a material already has the typed name, Save uses that one, so there is no type to choose. */
export function NewMaterialFields({ control }: { control: SessionFormControl }): ReactElement {
  const { t } = useTranslation();
  const name = useWatch({ control, name: "newMaterialName" });
  const existingMaterial = useSelector(selectMaterialByName, name);

  return (
    <>
      <MaterialNameField control={control} name="newMaterialName" autoFocus />
      {existingMaterial ? (
        <Text aria-live="polite" variant="secondary" color="accent" className="-mt-3">
          {t("sessions.existingMaterial", { material: existingMaterial.name })}
        </Text>
      ) : (
        <MaterialTypeField control={control} name="newMaterialType" />
      )}
    </>
  );
}
