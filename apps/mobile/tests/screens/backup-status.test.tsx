import { act, screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, pressControl } from "../support/interactions";
import { createFakeServices, createRejectingServices, renderApp } from "../support/render-app";

test("says that the log cannot move to a new phone without an email", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText("Without one, your log can’t move to a new phone")).toBeVisible();
});

test("says that a device that has never been online has not synced", async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);

  await renderApp({ url: "/settings", services });

  expect(screen.getByText("Not synced yet")).toBeVisible();
});

test.each([
  ["2027-01-09T12:00:20+09:00", "Last synced just now"],
  ["2027-01-09T12:05:00+09:00", "Last synced 5 min ago"],
  ["2027-01-09T15:30:00+09:00", "Last synced 3 h ago"],
  ["2027-01-11T13:00:00+09:00", "Last synced 2 days ago"],
])("at %s, a sync at noon on January 9 reads %p", async (now, expectedText) => {
  await renderApp({ url: "/settings" });
  await advanceTime(1000);

  jest.setSystemTime(Date.parse(now));
  await advanceTime(10_000);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("counts the changes that wait for a connection", async () => {
  const { connectivity } = await renderApp({ url: "/settings" });
  await act(async () => connectivity.setOnline(false));

  await pressControl("switch", "Push");

  expect(screen.getByText("1 change waiting")).toBeVisible();
});

describe("when the server refuses every sync", () => {
  async function renderFailingApp() {
    const services = createFakeServices();
    services.fakeApi.setFailure({ status: 400, code: "invalid_request" });
    return renderApp({ url: "/settings", services });
  }

  test("says that it cannot sync", async () => {
    await renderFailingApp();

    expect(screen.getByText("Can’t sync right now")).toBeVisible();
  });

  test("Sync now retries at once", async () => {
    const { fakeApi } = await renderFailingApp();
    await advanceTime(10);
    fakeApi.setFailure(null);

    await pressButton("Sync now");

    expect(screen.getByText("Up to date")).toBeVisible();
  });
});

test("is not up to date while a record is not backed up", async () => {
  const services = createRejectingServices("studySession");

  await renderApp({ url: "/settings", services, tables: buildLog([{ minutes: 25 }]) });

  expect(screen.getByText("Partly backed up")).toBeVisible();
});

test("a record that is not backed up opens in its form", async () => {
  const services = createRejectingServices("studySession");
  await renderApp({ url: "/settings", services, tables: buildLog([{ minutes: 25 }]) });

  await pressButton(/^1 record not backed up/);

  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("25");
});
