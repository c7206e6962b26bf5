import { addDays } from "@fukuro/core/dates";
import { screen } from "@testing-library/react-native";

import { linkEmailOnServer } from "../support/accounts";
import { buildLog } from "../support/build-log";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

const TITLE = "Your log is worth keeping";

function renderHome(recordedDayCount: number) {
  const sessions = Array.from({ length: recordedDayCount }, (_, index) => ({
    studyDate: addDays("2027-01-01", index),
    scheduleReviews: false,
  }));
  return renderApp({ tables: buildLog(sessions) });
}

test("Home suggests nothing after six recorded days", async () => {
  await renderHome(6);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test("after seven recorded days, Home links to Register email", async () => {
  await renderHome(7);

  await pressButton("Register email");

  expect(screen).toHavePathname("/register-email");
});

test("a dismissed suggestion does not return at the next launch", async () => {
  const services = await renderHome(7);
  await pressButton("Not now");
  screen.unmount();

  await renderApp({ services });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test("the suggestion is hidden once the account has an email", async () => {
  const { fakeApi } = await renderHome(7);
  expect(screen.getByText(TITLE)).toBeVisible();

  await linkEmailOnServer(fakeApi);

  expect(screen.queryByText(TITLE)).toBeNull();
});
