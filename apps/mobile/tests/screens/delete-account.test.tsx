import { act, screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, pressControl } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const EMPTY_HOME_MESSAGE = "No reviews due. Log your first study to start.";
const DATA_SUMMARY = /^1 session/;

async function renderConfirmation(services = createFakeServices()) {
  const app = await renderApp({ url: "/settings", services, tables: buildLog([{}]) });
  await pressButton("Delete account");
  await pressControl("switch", "I know this can’t be undone");
  return app;
}

test("the deletion is disabled until it is acknowledged", async () => {
  await renderApp({ url: "/settings" });

  await pressButton("Delete account");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("Cancel deletes nothing", async () => {
  const { fakeApi } = await renderConfirmation();

  await pressButton("Cancel");

  expect(fakeApi.server.accounts).toMatchObject([{ isDeleted: false }]);
});

test("confirming opens an empty Home", async () => {
  await renderConfirmation();

  await pressButton("Delete everything");

  expect(screen.getByText(EMPTY_HOME_MESSAGE)).toBeVisible();
});

test("confirming replaces the server's account with a new one", async () => {
  const { fakeApi } = await renderConfirmation();

  await pressButton("Delete everything");
  await advanceTime(1000);

  expect(fakeApi.server.accounts).toMatchObject([
    { isDeleted: true },
    { isDeleted: false, changes: [] },
  ]);
});

test("the device's data stays until the server confirms", async () => {
  const { fakeApi } = await renderConfirmation();
  fakeApi.pauseResponses();

  await pressButton("Delete everything");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeBusy();
  expect(screen.getByText(DATA_SUMMARY)).toBeVisible();
});

test("offline, it asks for a connection and keeps the data", async () => {
  const { connectivity } = await renderConfirmation();
  await act(async () => connectivity.setOnline(false));

  await pressButton("Delete everything");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t connect/);
  expect(screen.getByText(DATA_SUMMARY)).toBeVisible();
});

test("an account that never reached the server is deleted offline", async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderConfirmation(services);

  await pressButton("Delete everything");

  expect(screen.getByText(EMPTY_HOME_MESSAGE)).toBeVisible();
});
