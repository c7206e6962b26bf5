import "./styles/globals.css";

import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { ServicesContext } from "~/hooks/use-services";
import type { Services } from "~/services/types";

const routeContext = require.context("../app");

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
