import { selectPreferences } from "@fukuro/core/settings";
import { screen } from "@testing-library/react-native";

import { linkEmailOnServer } from "../support/accounts";
import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderSettings() {
  const app = await renderApp({ url: "/settings" });
  return { ...app, getPreferences: () => selectPreferences(app.getStoredState().tables) };
}

describe("the reminder time", () => {
  test("is set by an hour and a minute", async () => {
    const { getPreferences } = await renderSettings();
    await pressButton("Reminder time");

    await pressControl("radio", "07:00");
    await pressControl("radio", "07:30");
    await pressButton("Save");

    expect(getPreferences().reminderTime).toBe("07:30");
  });

  test("can be any minute", async () => {
    const { getPreferences } = await renderSettings();
    await pressButton(/^Reminder time/);

    await pressButton("1 minute earlier");
    await pressButton("Save");

    expect(getPreferences().reminderTime).toBe("18:59");
  });

  test("stays unchanged until Save", async () => {
    const { getPreferences } = await renderSettings();
    await pressButton(/^Reminder time/);

    await pressControl("radio", "07:00");

    expect(getPreferences().reminderTime).toBe("19:00");
  });
});

test("the push switch turns push reminders off", async () => {
  const { getPreferences } = await renderSettings();

  await pressControl("switch", "Push");

  expect(getPreferences().pushEnabled).toBe(false);
});

test("the email switch is disabled without a verified address", async () => {
  await renderSettings();

  expect(screen.getByRole("switch", { name: "Email" })).toBeDisabled();
});

test("the email switch turns email reminders on for a verified address", async () => {
  const { fakeApi, getPreferences } = await renderSettings();
  await linkEmailOnServer(fakeApi);

  await pressControl("switch", "Email");

  expect(getPreferences().emailEnabled).toBe(true);
});

test("choosing Japanese translates the screen", async () => {
  await renderSettings();
  await pressButton(/^Language/);

  await pressControl("radio", "日本語");

  expect(screen.getByText("通知時刻")).toBeVisible();
});

test("the chosen appearance is stored on the device", async () => {
  const { getStoredState } = await renderSettings();
  await pressButton(/^Appearance/);

  await pressControl("radio", "Dark");

  expect(getStoredState().deviceState.appearance).toBe("dark");
});

test("the daily goal row opens its form", async () => {
  await renderSettings();

  await pressButton("Daily goal");

  expect(screen).toHavePathname("/daily-goal");
});
