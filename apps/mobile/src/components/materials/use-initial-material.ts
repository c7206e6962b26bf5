import { selectMaterialSummary } from "@fukuro/core/materials";
import type { Material } from "@fukuro/core/records";
import { useState } from "react";

import { useSelector } from "~/hooks/use-client";

/**
 * Returns the material as it was at mount. Unlike `useInitialRecord`, it also finds a material
 * that another device deleted while this one logged a session for it.
 */
export function useInitialMaterial(id = ""): Material | undefined {
  const [material] = useState(useSelector(selectMaterialSummary, id)?.material);
  return material;
}
