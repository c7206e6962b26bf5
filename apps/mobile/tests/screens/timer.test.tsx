import { listLiveRecords } from "@fukuro/core/records";
import { buildMaterial, MATERIAL_ID, TODAY } from "@fukuro/core/tests";
import { startTimer } from "@fukuro/core/timer";
import { fireEvent, screen, within } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import {
  advanceTime,
  pressButton,
  pressButtonImmediately,
  pressControl,
  setAppState,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/render-app";

const timer = startTimer(MATERIAL_ID, Date.parse(`${TODAY}T23:00:00+09:00`), TODAY);

/** By default, the timer has run for 12 minutes and 8 seconds, after 5 logged minutes. */
function renderRunningTimer({ url = "/timer", now = `${TODAY}T23:12:08+09:00` } = {}) {
  return renderApp({ url, now, tables: buildLog([{ minutes: 5 }]), deviceState: { timer } });
}

test("counts the seconds after Start", async () => {
  await renderApp({ url: "/timer" });
  await pressButton("Start");

  await advanceTime(3000);

  expect(screen.getByRole("timer")).toHaveTextContent("00:03");
});

test("adds its time to the day's progress toward the goal", async () => {
  await renderRunningTimer();

  expect(screen.getByText("13 min to your daily goal")).toBeVisible();
});

test.each(["/timer", "/"])("leaves out a pause that is taken on %s", async (url) => {
  await renderRunningTimer({ url });
  await pressButton("Pause");
  await advanceTime(60_000);
  await pressButton("Resume");

  await advanceTime(2000);

  expect(screen.getByRole("timer")).toHaveTextContent("12:10");
});

test("is not negative after the clock moves back", async () => {
  await renderRunningTimer({ now: `${TODAY}T22:00:00+09:00` });

  expect(screen.getByRole("timer")).toHaveTextContent("00:00");
});

describe("a tick", () => {
  test("does not render the controls", async () => {
    await renderRunningTimer();
    const propsBeforeTick = screen.getByText("Finish").props;

    await advanceTime(1000);

    expect(screen.getByText("Finish").props).toBe(propsBeforeTick);
  });

  test("does not happen in the background", async () => {
    await renderRunningTimer();
    await setAppState("background");

    await advanceTime(60_000);

    expect(screen.getByRole("timer")).toHaveTextContent("12:08");
  });

  test("happens at once on return from the background", async () => {
    await renderRunningTimer();
    await setAppState("background");
    await advanceTime(60_000);

    await setAppState("active");

    expect(screen.getByRole("timer")).toHaveTextContent("13:08");
  });

  test("does not happen under another screen", async () => {
    await renderRunningTimer({ url: "/" });
    await pressButton("Add study");

    await advanceTime(5000);

    expect(screen.getByRole("timer", { includeHiddenElements: true })).toHaveTextContent("12:08");
  });
});

describe("the picked material fills the form", () => {
  beforeEach(async () => {
    const materials = [buildMaterial(), buildMaterial({ id: "app", name: "Shadowing" })];
    await renderApp({ url: "/timer", tables: buildLog([{}], materials) });
  });

  async function pickShadowing() {
    await pressButton("Material: Word Book");
    await pressControl("radio", "Shadowing");
  }

  test("when picked before Start", async () => {
    await pickShadowing();
    await pressButton("Start");

    await pressButton("Finish");

    expect(screen.getByRole("radio", { name: "Shadowing" })).toBeChecked();
  });

  test("when picked while the timer runs", async () => {
    await pressButton("Start");
    await pickShadowing();

    await pressButton("Finish");

    expect(screen.getByRole("radio", { name: "Shadowing" })).toBeChecked();
  });
});

describe("after Finish", () => {
  test("Save returns to Home without a timer", async () => {
    await renderRunningTimer();
    await pressButton("Finish");

    await pressButton("Save");

    expect(screen).toHavePathname("/");
    expect(screen.queryByRole("timer")).toBeNull();
  });

  test("the session is dated the day that the timer started", async () => {
    const app = await renderRunningTimer({ now: "2027-01-10T00:10:00+09:00" });
    await pressButton("Finish");

    await pressButton("Save");

    expect(listLiveRecords(app.getStoredState().tables.studySession)).toContainEqual(
      expect.objectContaining({ studyDate: "2027-01-09", minutes: 70 }),
    );
  });

  test("the form is dated today if a change of time zone put the start date in the future", async () => {
    await renderApp({
      url: "/timer",
      deviceState: { timer: { ...timer, startedOn: "2027-01-10" } },
    });

    await pressButton("Finish");

    expect(screen.getByRole("radio", { name: "Today" })).toBeChecked();
  });

  test("closing the form keeps the timer, paused", async () => {
    await renderRunningTimer();
    await pressButton("Finish");
    await advanceTime(5000);

    await pressButton("Close");

    expect(screen.getByRole("timer")).toHaveTextContent("12:08");
  });

  test("the form asks at once for a correction of more than 600 minutes", async () => {
    await renderRunningTimer({ now: "2027-01-10T11:00:00+09:00" });

    await pressButton("Finish");

    expect(
      screen.getByText("It ran for 12 h. Enter the minutes you studied, up to 600."),
    ).toBeVisible();
  });

  test("the form asks for no correction of 600 minutes", async () => {
    await renderRunningTimer({ now: "2027-01-10T09:00:00+09:00" });

    await pressButton("Finish");

    expect(screen.queryByText("Timer left running?")).toBeNull();
  });

  test("more than 600 minutes cannot be saved", async () => {
    await renderRunningTimer({ now: "2027-01-10T11:00:00+09:00" });
    await pressButton("Finish");

    await pressButton("Save");

    expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("720");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 600.");
  });

  test("a user without a material names one in the form", async () => {
    const app = await renderApp({ url: "/timer" });
    await pressButton("Start");
    await pressButton("Finish");
    await typeText("Material name", "Podcast");

    await pressButton("Save");

    expect(listLiveRecords(app.getStoredState().tables.material)).toMatchObject([
      { name: "Podcast" },
    ]);
  });
});

test("a double tap on Start does not reach Discard", async () => {
  await renderApp({ url: "/timer" });
  await pressButton("Start");

  await pressButtonImmediately("Discard");

  expect(screen.queryByText("Discard this timer?")).toBeNull();
});

describe("Discard", () => {
  beforeEach(async () => {
    await renderRunningTimer();
    await pressButton("Discard");
  });

  test("returns to Home without a timer after confirmation", async () => {
    fireEvent.press(within(screen.getByLabelText("Discard this timer?")).getByText("Discard"));
    await advanceTime(0);

    expect(screen).toHavePathname("/");
    expect(screen.queryByRole("timer")).toBeNull();
  });

  test("keeps the timer if the user declines", async () => {
    await pressButton("Keep timer");

    expect(screen.getByRole("timer")).toHaveTextContent("12:08");
  });
});
