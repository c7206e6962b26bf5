import { type Notice, openStore } from "@fukuro/core/store";
import { screen } from "@testing-library/react-native";

import { EMAIL, linkEmailOnServer } from "../support/accounts";
import { advanceTime, pressButton, resumeApp } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const ACCOUNT_DELETED = { type: "accountDeleted" } as const;
const PURCHASE_REFUSED = { type: "purchaseRefused", avatarId: "cat" } as const;

async function renderNotices(notices: Notice[]) {
  const services = createFakeServices();
  openStore(services).commit({ notices });
  const app = await renderApp({ services });
  await advanceTime(1000);
  return app;
}

test.each([
  [
    { type: "changeRejected", entity: "studySession", outcome: "notBackedUp" },
    "A session isn’t backed up",
  ],
  [
    { type: "changeRejected", entity: "preferences", outcome: "reverted" },
    /change to a setting, so the earlier version is back/,
  ],
  [PURCHASE_REFUSED, "Not enough coins for Cat"],
  [ACCOUNT_DELETED, "Your account was deleted"],
])("explains the notice %j", async (notice, expectedText) => {
  await renderNotices([notice]);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("closing a notice removes it from the device", async () => {
  const { getStoredState } = await renderNotices([ACCOUNT_DELETED]);

  await pressButton("Close");

  expect(getStoredState().notices).toEqual([]);
});

test("the second notice shows after the first has closed", async () => {
  await renderNotices([ACCOUNT_DELETED, PURCHASE_REFUSED]);
  expect(
    screen.queryByText("Not enough coins for Cat", { includeHiddenElements: true }),
  ).toBeNull();

  await pressButton("Close");
  await advanceTime(1000);

  expect(screen.getByText("Not enough coins for Cat")).toBeVisible();
});

test("a notice stays closed when the disk is full", async () => {
  const { storage } = await renderNotices([ACCOUNT_DELETED]);
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  storage.failAfterWrites(0);

  await pressButton("Close");
  await advanceTime(1000);

  expect(screen.queryByText("Your account was deleted")).toBeNull();
});

test("a refused token offers Restore with the registered address", async () => {
  const { fakeApi } = await renderApp();
  await linkEmailOnServer(fakeApi);
  fakeApi.server.accounts[0].token = "replaced-token";
  await resumeApp();
  await advanceTime(1000);

  await pressButton("Restore");

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
});
