import { getLocalDate } from "@fukuro/core/dates";
import type { TokenStore } from "@fukuro/core/sync";
import { createMMKV } from "react-native-mmkv";

import { createBaseServices } from "~/services/base-services";
import type { Services } from "~/services/types";

import { createFakePushService } from "./fakes/fake-push-service";
import { createFakeTokenStore } from "./fakes/fake-token-store";
import { createMemoryStorage } from "./fakes/memory-storage";
import type { LaunchOptions } from "./launch-options";
import { createSeedData, storeTables } from "./seed";

const TOKEN_KEY = "credentials";

/** Keeps the token unencrypted, because a browser has no keychain. */
function createPlainTokenStore(): TokenStore {
  const storage = createMMKV({ id: "fukuro-dev" });
  return {
    get: async () => storage.getString(TOKEN_KEY) ?? null,
    set: async (value) => storage.set(TOKEN_KEY, value),
    remove: async () => void storage.remove(TOKEN_KEY),
  };
}

export function createDevServices(options: LaunchOptions): Services {
  // On a phone, Expo's runtime sets `location` to the server of the bundle.
  const baseServices = createBaseServices(`http://${window.location.hostname}:${options.apiPort}`);
  const push = createFakePushService(`ios:${baseServices.generateId()}`, options.push);
  if (options.sessions === undefined) {
    return { ...baseServices, push, tokenStore: createPlainTokenStore() };
  }

  // In memory, seed data has no size limit and leaves the developer's own log untouched.
  const services = {
    ...baseServices,
    push,
    storage: createMemoryStorage(),
    tokenStore: createFakeTokenStore(),
  };
  const locale = services.getDeviceDefaults();
  const seedData = createSeedData({
    ...locale,
    seed: options.seed,
    sessionCount: options.sessions,
    hasLongestText: options.text === "longest",
    hasEdgeCaseScores: options.scores === "edge-cases",
    today: getLocalDate(services.clock.now(), locale.timeZone),
  });
  storeTables(services, seedData);
  return services;
}
