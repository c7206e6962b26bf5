import type { Connectivity } from "@fukuro/core/sync";
import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a third party's URL. A failed sync already shows an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
