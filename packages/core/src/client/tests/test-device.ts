import { createFakeApi, type FakeApi } from "../../../../../dev/fakes/fake-api";
import { createFakeConnectivity } from "../../../../../dev/fakes/fake-connectivity";
import { createFakeSocket, type FakeSocket } from "../../../../../dev/fakes/fake-socket";
import { createFakeTokenStore } from "../../../../../dev/fakes/fake-token-store";
import { createMemoryStorage } from "../../../../../dev/fakes/memory-storage";
import { saveSession } from "../../actions";
import { createApiClient, type Rejection, type SyncRequest } from "../../api";
import {
  listLiveRecords,
  type EntityName,
  type RecordChange,
  type StudySession,
} from "../../records";
import type { SessionInput } from "../../sessions";
import { selectPendingChangeCount } from "../../store";
import { encodeChange } from "../../sync";
import {
  buildContext,
  buildMaterial,
  buildSession,
  buildSessionInput,
  generateTestId,
} from "../../tests";
import { createClient } from "../client";

export const NOW = buildContext().now;
export const EMAIL = "learner@example.com";

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A client on fakes. To relaunch the app, pass the previous device. */
export function createTestDevice({
  api = createFakeApi(),
  storage = createMemoryStorage(),
  tokenStore = createFakeTokenStore(),
  maxBatchSize = undefined as number | undefined,
} = {}) {
  const connectivity = createFakeConnectivity();
  const sockets: (FakeSocket & { url: string; protocols: string[] })[] = [];
  const client = createClient({
    storage,
    tokenStore,
    connectivity,
    maxBatchSize,
    api: createApiClient({ baseUrl: "https://api.test", fetch: api }),
    openSocket: (url, protocols) => {
      const socket = { ...createFakeSocket(), url, protocols };
      sockets.push(socket);
      return socket;
    },
    clock: { now: () => NOW },
    generateId: generateTestId,
    getDeviceDefaults: () => ({ timeZone: "Asia/Tokyo", language: "en" }),
  });
  return { ...client, api, storage, tokenStore, connectivity, sockets };
}

/** A device with one session, which the server also has. */
export async function createSyncedDevice(options?: Parameters<typeof createTestDevice>[0]) {
  const device = createTestDevice(options);
  const session = logSession(device);
  await device.sync.syncNow();
  return { ...device, session };
}

/** Logs a session with a new material. */
export function logSession({ store }: TestDevice, fields: Partial<SessionInput> = {}) {
  const materialCount = listLiveRecords(store.getState().tables.material).length;
  const material = { name: `Word Book ${materialCount + 1}`, type: "textbook" } as const;
  return store.dispatch(saveSession, buildSessionInput({ material, ...fields })).session;
}

export function editSession(
  { store }: TestDevice,
  session: StudySession,
  fields: Partial<SessionInput>,
) {
  store.dispatch(saveSession, { ...session, material: { id: session.materialId }, ...fields });
}

/** Saves records as they are, without the rules of an action. */
export function saveRecords({ store }: TestDevice, changes: RecordChange[]) {
  store.dispatch(() => ({ changes, result: undefined }), undefined);
}

export async function requestCode({ account, api }: TestDevice, email = EMAIL) {
  await account.requestCode(email);
  return { email, code: api.getLastCode() };
}

export async function linkEmail(device: TestDevice, email = EMAIL) {
  await device.account.verifyEmail(await requestCode(device, email));
}

/** An account that exists only on the server, linked to `EMAIL`. */
export function createServerAccount(api: FakeApi, sessionCount: number) {
  const sessions = Array.from({ length: sessionCount }, () => buildSession());
  const changes: RecordChange[] = [
    { entity: "material", record: buildMaterial() },
    ...sessions.map((record) => ({ entity: "studySession", record }) as const),
  ];
  return api.server.createAccount({ email: EMAIL, changes: changes.map(encodeChange) });
}

export function rejectEntities(
  { api }: TestDevice,
  codeByEntity: Partial<Record<EntityName, Rejection["code"]>>,
) {
  api.server.getRejectionCode = ({ entity }) => codeByEntity[entity] ?? null;
}

export function getServerAccount({ api, store }: TestDevice) {
  return api.server.accounts.find(({ userId }) => userId === store.getState().account.userId)!;
}

export function listServerChanges(device: TestDevice, entity: EntityName) {
  return getServerAccount(device).changes.filter((change) => change.entity === entity);
}

export function listSyncRequests({ api }: TestDevice) {
  return api.requests
    .filter(({ route }) => route === "POST /sync")
    .map(({ body }) => body as SyncRequest);
}

export function listSessions({ store }: TestDevice) {
  return listLiveRecords(store.getState().tables.studySession);
}

export function getPendingChangeCount({ store }: TestDevice) {
  return selectPendingChangeCount(store.getState());
}

/** Starts a sync, and withholds the response to its first request until `finishSync`. */
export async function startPausedSync(device: TestDevice) {
  const resumeResponses = device.api.pauseResponses();
  const requestCount = device.api.requests.length;
  const sync = device.sync.syncNow();
  while (device.api.requests.length === requestCount) await new Promise(setImmediate);
  const resumeLaterResponses = device.api.pauseResponses();
  resumeLaterResponses();
  return function finishSync() {
    resumeResponses();
    return sync;
  };
}
