import { listRecords } from "@fukuro/core/records";
import { selectPreferences } from "@fukuro/core/settings";
import { listAllChanges } from "@fukuro/core/store";
import { buildPreferences, buildTables } from "@fukuro/core/tests";
import { act, screen } from "@testing-library/react-native";

import { openSessionForm } from "~/components/sessions/session-route";

import { receiveChanges } from "../support/accounts";
import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, setAppState, typeText } from "../support/interactions";
import { createFakeServices, renderApp } from "../support/render-app";

const PROMPT_TITLE = /^Switch to .+ time\?$/;

function queryPrompt() {
  return screen.queryByText(PROMPT_TITLE, { includeHiddenElements: true });
}

async function changeDeviceZone({ deviceLocale }, timeZone = "America/Vancouver") {
  await setAppState("background");
  deviceLocale.timeZone = timeZone;
  await setAppState("active");
  await advanceTime(1000);
}

test("asks on resume when the device's zone changed in the background", async () => {
  const app = await renderApp();

  await changeDeviceZone(app);

  expect(screen.getByText("Switch to Vancouver time?")).toBeVisible();
});

test("asks at launch when the device's zone differs from the account's", async () => {
  const services = createFakeServices();
  services.deviceLocale.timeZone = "America/Argentina/Buenos_Aires";

  await renderApp({ services, tables: buildTables() });
  await advanceTime(1000);

  expect(screen.getByText("Switch to Buenos Aires time?")).toBeVisible();
});

test("switching changes today", async () => {
  await changeDeviceZone(await renderApp());

  await pressButton("Switch time zone");

  expect(screen.getByText("Friday, January 8")).toBeVisible();
});

test("a session that a switch puts in the future is edited without moving", async () => {
  const app = await renderApp({
    now: "2027-01-10T00:10:00+09:00",
    tables: buildLog([{ studyDate: "2027-01-09" }, { studyDate: "2027-01-10" }]),
  });
  const findSession = () =>
    listRecords(app.getStoredState().tables.studySession).find(
      ({ studyDate }) => studyDate === "2027-01-10",
    );
  await changeDeviceZone(app);
  await pressButton("Switch time zone");
  await act(async () => openSessionForm({ id: findSession().id }));

  await typeText("What you studied", "Edited after landing");
  await pressButton("Save");

  expect(findSession().note).toBe("Edited after landing");
});

describe("after Keep", () => {
  async function keepTokyo(deviceZone?: string) {
    const app = await renderApp({ url: "/settings" });
    await changeDeviceZone(app, deviceZone);
    await pressButton("Keep Tokyo");
    return app;
  }

  test("the next launch does not ask again", async () => {
    const services = await keepTokyo();
    screen.unmount();

    await renderApp({ services });
    await advanceTime(1000);

    expect(queryPrompt()).toBeNull();
  });

  test("another name of that zone does not ask again", async () => {
    const app = await keepTokyo("Asia/Calcutta");

    await changeDeviceZone(app, "Asia/Kolkata");

    expect(queryPrompt()).toBeNull();
  });

  test("a third zone asks again", async () => {
    const app = await keepTokyo();

    await changeDeviceZone(app, "Europe/London");

    expect(screen.getByText("Switch to London time?")).toBeVisible();
  });

  test("Settings shows both zones and offers the switch", async () => {
    const { getStoredState } = await keepTokyo();
    expect(screen.getByRole("button", { name: "Time zone" })).toHaveTextContent(/Vancouver.+Tokyo/);

    await pressButton("Time zone");
    await pressButton("Switch time zone");

    expect(selectPreferences(getStoredState().tables).timeZone).toBe("America/Vancouver");
  });
});

test("does not ask about another name of the account's zone", async () => {
  const services = createFakeServices();
  services.deviceLocale.timeZone = "Asia/Calcutta";
  const preferences = [buildPreferences({ timeZone: "Asia/Kolkata" })];

  await renderApp({ services, tables: buildTables({ preferences }) });
  await advanceTime(1000);

  expect(queryPrompt()).toBeNull();
});

test("does not ask when another device changes the account's zone", async () => {
  const { fakeApi } = await renderApp({ url: "/settings" });
  const record = buildPreferences({ timeZone: "America/Vancouver" });

  await receiveChanges(fakeApi, [{ entity: "preferences", record }]);
  await advanceTime(1000);

  expect(screen.getByText("This device is on Tokyo time")).toBeVisible();
  expect(queryPrompt()).toBeNull();
});

describe("the prompt waits", () => {
  test("while a form is open", async () => {
    await changeDeviceZone(await renderApp({ url: "/session" }));

    expect(queryPrompt()).toBeNull();
  });

  test("until the celebration has closed", async () => {
    await changeDeviceZone(
      await renderApp({ deviceState: { uncelebratedTitleIds: ["first-step"] } }),
    );
    expect(queryPrompt()).toBeNull();

    await pressButton("Continue");
    await advanceTime(1000);

    expect(queryPrompt()).toBeVisible();
  });
});

test("a title that a sync unlocks is celebrated after the open prompt", async () => {
  const app = await renderApp();
  await changeDeviceZone(app);
  const changes = listAllChanges(buildLog([{}])).filter(({ entity }) => entity !== "ownedItem");
  await receiveChanges(app.fakeApi, changes);
  expect(screen.queryByText("Continue", { includeHiddenElements: true })).toBeNull();

  await pressButton("Keep Tokyo");

  expect(screen.getByRole("button", { name: "Continue" })).toBeVisible();
});
