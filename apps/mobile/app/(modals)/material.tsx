import { selectMaterialSummary } from "@fukuro/core/materials";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MaterialForm } from "~/components/materials/material-form";
import type { MaterialRouteParams } from "~/components/materials/material-route";
import { NotFoundScreen } from "~/components/shell/not-found-screen";
import { useInitialStoreState } from "~/hooks/use-client";

export default function MaterialRoute(): ReactElement {
  const { id = "" } = useLocalSearchParams<MaterialRouteParams>();
  // A summary also exists for a material that another device deleted, if it has a session.
  const material = useInitialStoreState(
    ({ tables }) => selectMaterialSummary(tables, id)?.material,
  );
  if (id && !material) return <NotFoundScreen />;

  return <MaterialForm material={material} />;
}
