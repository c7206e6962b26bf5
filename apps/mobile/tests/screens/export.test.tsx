import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { advanceTime, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => openUrl.mockReset());

async function renderExportSheet() {
  const app = await renderApp({ url: "/settings" });
  await pressButton("Export your log");
  return app;
}

test.each([
  [/^Study sessions/, "https://fukuro.test/exports/sessions"],
  [/^Test scores/, "https://fukuro.test/exports/scores"],
])("the row %p opens its signed link", async (rowName, expectedUrl) => {
  await renderExportSheet();

  await pressButton(rowName);

  expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test("the row is busy until the link arrives", async () => {
  const { fakeApi } = await renderExportSheet();
  fakeApi.pauseResponses();

  await pressButton(/^Study sessions/);

  expect(screen.getByRole("button", { name: /^Study sessions/ })).toBeBusy();
});

test("closing the sheet cancels a pending export", async () => {
  const { fakeApi } = await renderExportSheet();
  const resumeResponses = fakeApi.pauseResponses();
  await pressButton(/^Study sessions/);

  fireEvent(screen.getByRole("heading", { name: "Export your log" }), "accessibilityEscape");
  resumeResponses();
  await advanceTime(1000);

  expect(openUrl).not.toHaveBeenCalled();
});

test("asks for a connection while offline", async () => {
  const { connectivity } = await renderExportSheet();
  await act(async () => connectivity.setOnline(false));

  await pressButton(/^Study sessions/);

  expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t connect/);
});

test("says so when no browser opens the link", async () => {
  await renderExportSheet();
  openUrl.mockRejectedValue(new Error("No activity found"));

  await pressButton(/^Study sessions/);

  expect(screen.getByRole("alert")).toHaveTextContent(/needs a browser/);
});
