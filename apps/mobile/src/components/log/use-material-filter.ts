import { selectStudiedMaterials } from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import { useState } from "react";

import { useSelector } from "~/hooks/use-client";

interface MaterialFilterState {
  materials: readonly Material[];
  /** Null for all materials. */
  materialId: string | null;
  setMaterialId: (materialId: string | null) => void;
}

/** The filter resets to all materials when the selected one loses its last session. */
export function useMaterialFilter(): MaterialFilterState {
  const materials = useSelector(selectStudiedMaterials);
  const [materialId, setMaterialId] = useState<string | null>(null);
  if (materialId !== null && !materials.some(({ id }) => id === materialId)) setMaterialId(null);

  return { materials, materialId, setMaterialId };
}
