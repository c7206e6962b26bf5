import type { Material } from "@fukuro/core/records";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FilterBar } from "~/components/ui/filter-bar";

interface MaterialFilterProps {
  materials: readonly Material[];
  materialId: string | null;
  onChange: (materialId: string | null) => void;
}

export function MaterialFilter({
  materials,
  materialId,
  onChange,
}: MaterialFilterProps): ReactElement | null {
  const { t } = useTranslation();
  if (materials.length < 2) return null;

  const options = [
    { value: null, label: t("log.allMaterials") },
    ...materials.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View className="px-gutter pb-3">
      <FilterBar options={options} value={materialId} onChange={onChange} />
    </View>
  );
}
