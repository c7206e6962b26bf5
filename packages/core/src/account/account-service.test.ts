import {
  createServerAccount,
  createSyncedDevice,
  createTestDevice,
  EMAIL,
  linkEmail,
  listSessions,
  logSession,
  requestCode,
  startPausedSync,
} from "../client/tests/test-device";

describe("requestCode", () => {
  test("is refused at once without a connection", async () => {
    const device = createTestDevice();
    device.connectivity.setOnline(false);

    await expect(device.account.requestCode(EMAIL)).rejects.toMatchObject({ code: "offline" });

    expect(device.api.requests).toEqual([]);
  });

  test("reports how long a rate limit lasts", async () => {
    const device = await createSyncedDevice();
    device.api.setFailure({ status: 429, code: "rate_limited", retryAfterSeconds: 25 });

    const result = device.account.requestCode(EMAIL);

    await expect(result).rejects.toMatchObject({ code: "rate_limited", retryAfterSeconds: 25 });
  });
});

describe("verifyEmail", () => {
  test("links the address", async () => {
    const device = createTestDevice();

    await device.account.verifyEmail(await requestCode(device));

    expect(device.store.getState().account.email).toBe("learner@example.com");
  });

  test("keeps the previous address if the new one's code is wrong", async () => {
    const device = createTestDevice();
    await linkEmail(device);
    await device.account.requestCode("new@example.com");

    const result = device.account.verifyEmail({ email: "new@example.com", code: "999999" });

    await expect(result).rejects.toMatchObject({ code: "invalid_code" });
    expect(device.store.getState().account.email).toBe("learner@example.com");
  });

  test("leaves the code of an address in use valid for a restore", async () => {
    const device = createTestDevice();
    createServerAccount(device.api, 2);
    const input = await requestCode(device);
    await expect(device.account.verifyEmail(input)).rejects.toMatchObject({ code: "email_in_use" });

    await device.account.restore(input);

    expect(listSessions(device)).toHaveLength(2);
  });

  test("is not undone by the response of an earlier sync", async () => {
    const device = await createSyncedDevice();
    const input = await requestCode(device);
    const finishSync = await startPausedSync(device);

    await device.account.verifyEmail(input);
    await finishSync();

    expect(device.store.getState()).toMatchObject({ account: { email: EMAIL }, notices: [] });
  });
});

describe("createExportUrl", () => {
  test("sends the queue before it asks for the link", async () => {
    const device = createTestDevice();
    logSession(device);

    const url = await device.account.createExportUrl("sessions");

    expect(url).toBe("https://fukuro.test/exports/sessions");
    expect(device.api.requests.map(({ route }) => route)).toEqual([
      "POST /accounts",
      "POST /sync",
      "POST /exports",
    ]);
  });

  test("fails if the sync fails, because the file would be incomplete", async () => {
    const device = createTestDevice();
    device.api.setFailure("network_error", ({ route }) => route === "POST /sync");

    const result = device.account.createExportUrl("scores");

    await expect(result).rejects.toMatchObject({ code: "offline" });
  });
});
