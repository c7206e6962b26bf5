import { createApiClient } from "@fukuro/core/api";
import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";

import { createConnectivity } from "./connectivity";
import { getDeviceDefaults, getFirstWeekday } from "./device-locale";
import type { Services } from "./types";

/** Creates the services for which development needs no fake. */
export function createBaseServices(apiUrl: string): Omit<Services, "push" | "tokenStore"> {
  return {
    storage: createMMKV({ id: "fukuro" }),
    api: createApiClient({ baseUrl: apiUrl }),
    openSocket: (url, protocols) => new WebSocket(url, protocols),
    connectivity: createConnectivity(),
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    getDeviceDefaults,
    getFirstWeekday,
  };
}
