import { selectActiveMaterials } from "@fukuro/core/materials";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "~/components/ui/icon-tile";
import { OptionSheet } from "~/components/ui/option-sheet";
import { useSelector } from "~/hooks/use-client";

import { MATERIAL_APPEARANCE } from "./material-appearance";

interface MaterialPickerSheetProps {
  materialId: string | null;
  onChange: (materialId: string) => void;
  onDismiss: () => void;
}

export function MaterialPickerSheet({
  materialId,
  onChange,
  onDismiss,
}: MaterialPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useSelector(selectActiveMaterials).map(({ id, name, type }) => ({
    value: id,
    label: name,
    leading: <IconTile {...MATERIAL_APPEARANCE[type]} />,
  }));

  return (
    <OptionSheet
      title={t("materials.pick")}
      options={options}
      value={materialId}
      onChange={onChange}
      onDismiss={onDismiss}
    />
  );
}
