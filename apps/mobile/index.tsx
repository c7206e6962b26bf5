import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "~/app-root";
import { createBaseServices } from "~/services/base-services";
import { createPushService } from "~/services/push-service";
import { secureTokenStore } from "~/services/secure-token-store";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the API's URL at build time");

const services = {
  ...createBaseServices(apiUrl),
  push: createPushService(),
  tokenStore: secureTokenStore,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
