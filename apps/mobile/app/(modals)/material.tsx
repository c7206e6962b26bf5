import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MaterialForm } from "~/components/materials/material-form";
import type { MaterialRouteParams } from "~/components/materials/material-route";
import { useInitialMaterial } from "~/components/materials/use-initial-material";
import { NotFoundScreen } from "~/components/shell/not-found-screen";

export default function MaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<MaterialRouteParams>();
  const material = useInitialMaterial(id);
  if (id && !material) return <NotFoundScreen />;

  return <MaterialForm material={material} />;
}
