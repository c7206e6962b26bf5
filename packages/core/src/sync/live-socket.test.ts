import { createStartedDevice, installDeterministicTimers } from "./tests/started-device";
import {
  getServerAccount,
  listSyncRequests,
  logSession,
  type TestDevice,
} from "../client/tests/test-device";

installDeterministicTimers();

function getSocket({ sockets }: TestDevice) {
  return sockets.at(-1)!;
}

test("the token travels as a subprotocol, not in the URL", async () => {
  const { sockets } = await createStartedDevice();

  expect(sockets).toMatchObject([{ url: "wss://api.test/live", protocols: ["bearer", "token-1"] }]);
});

test("a new cursor starts a sync", async () => {
  const device = await createStartedDevice();

  getSocket(device).emit("message", '{"cursor": "user-1:10"}');
  await jest.advanceTimersByTimeAsync(0);

  expect(listSyncRequests(device)).toEqual([{ since: "user-1:9", changes: [] }]);
});

test.each([
  ["of this device's own write starts no second sync", "user-1:17", 1],
  ["of a later write starts a second sync", "user-1:18", 2],
])("during a sync, the cursor %s", async (_name, cursor, requestCount) => {
  const device = await createStartedDevice();
  const resumeResponses = device.api.pauseResponses();
  logSession(device);
  await jest.advanceTimersByTimeAsync(250);

  getSocket(device).emit("message", JSON.stringify({ cursor }));
  resumeResponses();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listSyncRequests(device)).toHaveLength(requestCount);
});

test("opening the socket starts a sync for the signals that it missed", async () => {
  const device = await createStartedDevice();

  getSocket(device).emit("open");
  await jest.advanceTimersByTimeAsync(0);

  expect(listSyncRequests(device)).toHaveLength(1);
});

test("a closed socket reconnects after a second", async () => {
  const device = await createStartedDevice();

  getSocket(device).emit("close");
  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.sockets).toHaveLength(2);
});

test("a second failure doubles the reconnection delay", async () => {
  const device = await createStartedDevice();
  getSocket(device).emit("close");
  await jest.advanceTimersByTimeAsync(1_000);

  getSocket(device).emit("close");
  await jest.advanceTimersByTimeAsync(1_900);

  expect(device.sockets).toHaveLength(2);
});

test("a socket that an account deletion closes leads to the notice", async () => {
  const device = await createStartedDevice();
  getSocket(device).emit("open");
  await jest.advanceTimersByTimeAsync(0);
  getServerAccount(device).isDeleted = true;

  getSocket(device).emit("close");
  await jest.advanceTimersByTimeAsync(0);

  expect(device.store.getState().notices).toEqual([{ type: "accountDeleted" }]);
});

test("a change of account moves the socket to the new token", async () => {
  const device = await createStartedDevice();

  await device.account.deleteAccount();
  await jest.advanceTimersByTimeAsync(60_000);

  const openSockets = device.sockets.filter((socket) => !socket.isClosed());
  expect(openSockets).toMatchObject([{ protocols: ["bearer", "token-2"] }]);
});

test("the socket stays closed in the background", async () => {
  const device = await createStartedDevice();

  device.sync.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(device.sockets.map((socket) => socket.isClosed())).toEqual([true]);
});
