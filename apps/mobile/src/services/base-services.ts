import { createApiClient } from "@fukuro/core/api";
import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";

import { createConnectivity } from "./connectivity";
import { getDeviceDefaults, getFirstWeekday } from "./device-locale";
import type { Services } from "./types";

/** Creates the services for which development needs no fake. */
export function createBaseServices(apiUrl: string): Omit<Services, "push" | "tokenStore"> {
  return {
    // By default, MMKV discards its whole file after a checksum error, as after a power loss.
    storage: createMMKV({ id: "fukuro", recoveryStrategy: "recover-on-error" }),
    api: createApiClient({ baseUrl: apiUrl }),
    openSocket: (url, protocols) => new WebSocket(url, protocols),
    connectivity: createConnectivity(),
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    getDeviceDefaults,
    getFirstWeekday,
  };
}
