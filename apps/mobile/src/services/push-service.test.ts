import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPushService } from "./push-service";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createService({
  platform = "ios",
  status = "undetermined",
  dialogAnswer = "granted",
} = {}) {
  jest.replaceProperty(Platform, "OS", platform);
  notifications.getPermissionsAsync.mockResolvedValue({ status });
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: dialogAnswer });
  });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: "abc123" });
  return createPushService();
}

beforeEach(() => jest.clearAllMocks());

describe("register", () => {
  test.each([
    ["ios", "ios:abc123"],
    ["android", "android:abc123"],
  ])("prefixes the native token on %s", async (platform, expectedToken) => {
    await expect(createService({ platform }).register()).resolves.toBe(expectedToken);
  });

  test("resolves to null after a denial", async () => {
    await expect(createService({ dialogAnswer: "denied" }).register()).resolves.toBeNull();
  });

  test("makes no request while permission is granted", async () => {
    await createService({ platform: "android", status: "granted" }).register();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("creates Android's channel before it asks", async () => {
    const { setNotificationChannelAsync, requestPermissionsAsync } = notifications;

    await createService({ platform: "android", status: "denied" }).register();

    expect(setNotificationChannelAsync.mock.calls).toMatchObject([
      ["reminders", { name: "Review reminders" }],
    ]);
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test("rejects when the platform cannot issue a token", async () => {
    const service = createService();
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

    await expect(service.register()).rejects.toThrow("SERVICE_NOT_AVAILABLE");
  });
});

test("a blocked Android channel counts as denied permission", async () => {
  const service = createService({ platform: "android", status: "granted" });
  notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  await expect(service.getPermission()).resolves.toBe("denied");
});

test("a rotated token is reported with its prefix", () => {
  const listener = jest.fn();
  createService().subscribeToToken(listener);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  emitToken({ type: "android", data: "rotated" });

  expect(listener.mock.calls).toEqual([["android:rotated"]]);
});

test("a tap is reported while the app runs", () => {
  const listener = jest.fn();
  createService().subscribeToTap(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the tap that launched the app is reported and then cleared", () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce({});

  createService().subscribeToTap(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
