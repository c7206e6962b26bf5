import { selectStudyTotals } from "@fukuro/core/sessions";
import { screen } from "@testing-library/react-native";

import { EMAIL, encodeTables, enterCode, requestCode } from "../support/accounts";
import { buildLog } from "../support/build-log";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

/** The device has 5 minutes of study, and the account of `EMAIL` has 12. */
async function renderWarning({ email = EMAIL, code = "012345" } = {}) {
  const { fakeApi, getStoredState } = await renderApp({
    url: "/settings",
    tables: buildLog([{ minutes: 5 }]),
  });
  fakeApi.server.createAccount({
    email: EMAIL,
    changes: encodeTables(buildLog([{ minutes: 12 }])),
  });
  await pressButton("Restore on this device");
  await requestCode(email);
  await enterCode(code);
  return {
    fakeApi,
    getTotalMinutes: () => selectStudyTotals(getStoredState().tables).totalMinutes,
  };
}

test("the warning shows what will be replaced", async () => {
  await renderWarning();

  expect(screen.getByLabelText("Replace the data on this device?")).toHaveTextContent(
    /1 session.+5 min.+10 coins/,
  );
});

test("Cancel keeps the device's data", async () => {
  const { getTotalMinutes } = await renderWarning();

  await pressButton("Cancel");

  expect(getTotalMinutes()).toBe(5);
});

test("confirming opens Home with the account's data", async () => {
  await renderWarning();

  await pressButton("Replace and restore");
  await pressButton("Continue");

  expect(screen.getByText("18 min to your daily goal")).toBeVisible();
});

test.each([
  [{ code: "999999" }, /^That code is wrong or has expired/],
  [{ email: "unknown@example.com" }, /^No log is saved for this address/],
])("the input %j is explained and replaces nothing", async (input, expectedMessage) => {
  const { getTotalMinutes } = await renderWarning(input);

  await pressButton("Replace and restore");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getTotalMinutes()).toBe(5);
});

test("the screen cannot be left during the download", async () => {
  const { fakeApi } = await renderWarning();
  fakeApi.pauseResponses();
  await pressButton("Replace and restore");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Restore" })).toBeBusy();
});

describe("when the connection drops during the download", () => {
  async function failDownload() {
    const app = await renderWarning();
    app.fakeApi.setFailure("lost_response", ({ route }) => route === "POST /sync");
    await pressButton("Replace and restore");
    return app;
  }

  test("the device's data is untouched", async () => {
    const { getTotalMinutes } = await failDownload();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t connect/);
    expect(getTotalMinutes()).toBe(5);
  });

  test("one tap retries it without a new code", async () => {
    const { fakeApi, getTotalMinutes } = await failDownload();
    fakeApi.setFailure(null);

    await pressButton("Restore");

    expect(getTotalMinutes()).toBe(12);
    expect(fakeApi.server.codes).toHaveLength(1);
  });
});

test("returning to the screen during the cooldown uses the code already sent", async () => {
  const { fakeApi } = await renderApp({ url: "/settings" });
  await pressButton("Restore on this device");
  await requestCode();
  await pressButton("Back");
  await pressButton("Restore on this device");

  await pressButton("Send code");

  expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
  expect(fakeApi.requests.filter(({ route }) => route === "POST /auth/email/request")).toHaveLength(
    1,
  );
});
