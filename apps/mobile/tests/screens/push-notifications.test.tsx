import { act, screen } from "@testing-library/react-native";

import { createFakePushService } from "../../../../dev/fakes/fake-push-service";
import { advanceTime, pressButton, resumeApp, typeText } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const TOKEN_UPLOAD_DELAY_MS = 10;

async function renderDeniedSettings() {
  const push = createFakePushService("ios:token", "denied");
  const app = await renderApp({ url: "/settings", services: { ...createFakeServices(), push } });
  await advanceTime(TOKEN_UPLOAD_DELAY_MS);
  return app;
}

async function waitForServerToken({ fakeApi }) {
  await advanceTime(TOKEN_UPLOAD_DELAY_MS);
  return fakeApi.server.accounts[0].pushToken;
}

test("the first launch asks for permission and sends the token", async () => {
  const app = await renderApp();

  expect(app.push.getDialogCount()).toBe(1);
  expect(await waitForServerToken(app)).toBe("ios:token");
});

test("a dialog that the previous launch left unanswered is shown again", async () => {
  const { push } = await renderApp({ deviceState: { hasRequestedPushPermission: true } });

  expect(push.getDialogCount()).toBe(1);
});

test("a rotated token reaches the server", async () => {
  const app = await renderApp();
  await advanceTime(TOKEN_UPLOAD_DELAY_MS);

  app.push.rotateToken("ios:rotated");

  expect(await waitForServerToken(app)).toBe("ios:rotated");
});

test("a token error is retried", async () => {
  const services = createFakeServices();
  jest.spyOn(services.push, "register").mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));

  await renderApp({ services });
  await advanceTime(2000);

  expect(await waitForServerToken(services)).toBe("ios:token");
});

test("a token error does not withdraw the server's token", async () => {
  const app = await renderApp();
  await advanceTime(TOKEN_UPLOAD_DELAY_MS);
  jest.spyOn(app.push, "register").mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  await resumeApp();
  await advanceTime(60_000);

  expect(await waitForServerToken(app)).toBe("ios:token");
});

test("revoking the permission withdraws the token on return", async () => {
  const app = await renderApp();
  await advanceTime(TOKEN_UPLOAD_DELAY_MS);
  app.push.setPermission("denied");

  await resumeApp();

  expect(await waitForServerToken(app)).toBeNull();
});

describe("after a denial", () => {
  test("Settings says that notifications are off", async () => {
    await renderDeniedSettings();

    expect(screen.getByText("Notifications are off")).toBeVisible();
  });

  test("the app does not ask again", async () => {
    const { push } = await renderDeniedSettings();

    await resumeApp();

    expect(push.getDialogCount()).toBe(1);
  });

  test("a rotated token is not sent", async () => {
    const app = await renderDeniedSettings();

    app.push.rotateToken("ios:rotated");

    expect(await waitForServerToken(app)).toBeNull();
  });

  test("Open settings opens the device's settings", async () => {
    const { push } = await renderDeniedSettings();
    const openSettings = jest.spyOn(push, "openSettings");

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("granting the permission turns reminders on upon return", async () => {
    const app = await renderDeniedSettings();
    app.push.setPermission("granted");

    await resumeApp();

    expect(await waitForServerToken(app)).toBe("ios:token");
    expect(screen.getByRole("switch", { name: "Push" })).toBeChecked();
  });
});

test.each(["/settings", "/restore", "/session"])("a tap opens Home from %s", async (url) => {
  const { push } = await renderApp({ url });

  await act(async () => push.tapNotification());

  expect(screen).toHavePathname("/");
});

test("a tap on a changed form opens Home after Discard", async () => {
  const { push } = await renderApp();
  await pressButton("Add study");
  await typeText("What you studied", "Unit 4");
  await act(async () => push.tapNotification());

  await pressButton("Discard");

  expect(screen).toHavePathname("/");
});

test("a tap that launches the app opens Home", async () => {
  const services = createFakeServices();
  services.push.tapNotification();

  await renderApp({ url: "/settings", services });

  expect(screen).toHavePathname("/");
});
