import { listLiveRecords } from "@fukuro/core/records";
import { buildMaterial, generateTestId } from "@fukuro/core/tests";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import {
  pressButton,
  pressButtonImmediately,
  pressControl,
  resumeApp,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderNewForm(query = "") {
  const app = await renderApp({ url: `/session${query}`, tables: buildLog([]) });
  return { ...app, listSessions: () => listLiveRecords(app.getStoredState().tables.studySession) };
}

describe("validation", () => {
  test.each(["0", "601", "1.5", ""])(
    "minutes %p get a message and stay as typed",
    async (minutes) => {
      await renderNewForm();
      await typeText("Minutes", minutes);

      await pressButton("Save");

      expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 600.");
      expect(screen.getByLabelText("Minutes")).toHaveDisplayValue(minutes);
    },
  );

  test("a future date gets a message", async () => {
    await renderNewForm("?studyDate=2027-01-10");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose today or an earlier date.");
  });

  test("a 41-character name gets a message and stays whole", async () => {
    await renderNewForm();
    await pressControl("radio", "New material");
    await typeText("Material name", "a".repeat(41));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 40 characters or fewer.");
    expect(screen.getByText("41 / 40")).toBeVisible();
  });

  test("a 501-character note gets a message and stays whole", async () => {
    await renderNewForm();
    await typeText("What you studied", "a".repeat(501));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 500 characters or fewer.");
    expect(screen.getByText("501 / 500")).toBeVisible();
  });

  test("full-width minutes are saved as a number", async () => {
    const { listSessions } = await renderNewForm();
    await typeText("Minutes", "４５");

    await pressButton("Save");

    expect(listSessions()).toMatchObject([{ minutes: 45 }]);
  });
});

describe("controls", () => {
  test("the plus button steps to the next multiple of five", async () => {
    await renderNewForm("?minutes=12");

    await pressButton("5 minutes more");

    expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("15");
  });

  test("the date picker jumps to another year and month", async () => {
    const { listSessions } = await renderNewForm();
    await pressControl("radio", "Pick a date");
    await pressButton("January 2027");
    await pressButton("Previous year");
    await pressControl("radio", "March 2026");
    await pressControl("radio", "Sunday, Mar 15, 2026");

    await pressButton("Save");

    expect(listSessions()).toMatchObject([{ studyDate: "2026-03-15" }]);
  });

  test("the date picker disables future days", async () => {
    await renderNewForm();

    await pressControl("radio", "Pick a date");

    expect(screen.getByRole("radio", { name: "Sunday, January 10" })).toBeDisabled();
  });

  test("a material picked from the full list becomes the selected chip", async () => {
    const materials = ["A", "B", "C", "D"].map((name) =>
      buildMaterial({ id: generateTestId(), name }),
    );
    await renderApp({ url: "/session", tables: buildLog([], materials) });
    await pressButton("All 4");

    await pressControl("radio", "D");

    expect(screen.getByRole("radio", { name: "D" })).toBeChecked();
  });

  test("the material's last note fills the field on a tap", async () => {
    await renderApp({ url: "/session", tables: buildLog([{ note: "Unit 4" }]) });

    await pressButton("Last time: Unit 4");

    expect(screen.getByLabelText("What you studied")).toHaveDisplayValue("Unit 4");
  });
});

describe("saving and closing", () => {
  test("a double tap on Save saves once", async () => {
    const { listSessions } = await renderNewForm();

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");

    expect(listSessions()).toHaveLength(1);
  });

  test("a failed write shows a message and keeps the form", async () => {
    const { storage } = await renderNewForm();
    await typeText("What you studied", "Unit 4");
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    storage.failAfterWrites(0);

    await pressButton("Save");

    expect(screen.getByText("Couldn’t save")).toBeOnTheScreen();
    expect(screen.getByLabelText("What you studied")).toHaveDisplayValue("Unit 4");
  });

  test("an unchanged form closes without a question", async () => {
    await renderNewForm();

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });

  test("Keep editing leaves a changed form as it was", async () => {
    await renderNewForm();
    await typeText("What you studied", "Unit 4");
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("What you studied")).toHaveDisplayValue("Unit 4");
  });

  test("Discard closes a changed form", async () => {
    await renderNewForm();
    await typeText("What you studied", "Unit 4");
    await pressButton("Close");

    await pressButton("Discard");

    expect(screen).toHavePathname("/");
  });
});

test("a new material's name that already exists offers no type", async () => {
  await renderNewForm();
  await pressControl("radio", "New material");

  await typeText("Material name", "word book");

  expect(screen.queryByRole("radio", { name: "Video" })).toBeNull();
});

test("a new material's name that already exists names the material that gets the session", async () => {
  await renderNewForm();
  await pressControl("radio", "New material");

  await typeText("Material name", "word book");

  expect(
    screen.getByText("You already have “Word Book”. This session will be added to it."),
  ).toBeVisible();
});

test("a duration typed with units is saved in minutes", async () => {
  const { listSessions } = await renderNewForm();
  await typeText("Minutes", "１時間２０分");

  await pressButton("Save");

  expect(listSessions()).toMatchObject([{ minutes: 80 }]);
});

test("a double tap on the button that opens the form changes no field", async () => {
  await renderApp();
  await pressButton("Add study");

  await pressButtonImmediately("5 minutes more");

  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("30");
});

test("asks for a new material after another device deletes the account", async () => {
  const { fakeApi } = await renderNewForm();
  fakeApi.server.accounts[0].isDeleted = true;

  await resumeApp();

  expect(screen.getByRole("radio", { name: "New material" })).toBeChecked();
});
