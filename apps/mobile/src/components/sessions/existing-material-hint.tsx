import { selectMaterialByName } from "@fukuro/core/materials";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";

import type { SessionFormControl } from "./session-form-control";

/** Shows while the new material's name is that of an existing one, which Save then uses. */
export function ExistingMaterialHint({
  control,
}: {
  control: SessionFormControl;
}): ReactElement | null {
  const { t } = useTranslation();
  const name = useWatch({ control, name: "newMaterialName" });
  const material = useSelector(selectMaterialByName, name);
  if (!material) return null;

  return (
    <Text aria-live="polite" variant="secondary" color="accent" className="-mt-3">
      {t("sessions.existingMaterial", { material: material.name })}
    </Text>
  );
}
