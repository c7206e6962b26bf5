import { addDays } from "@fukuro/core/dates";
import { buildMaterial, buildSession, buildTables, TODAY } from "@fukuro/core/tests";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { advanceTime, pressButton, pressControl, typeText } from "../support/interactions";
import { createFakeServices, createRejectingServices, renderApp } from "../support/render-app";

// The name is too long for a segment, so the filter shows chips.
const longNameMaterial = buildMaterial({
  id: "app",
  name: "Shadowing with announcements and news",
  type: "app",
});
const tables = buildLog(
  [
    { studyDate: "2027-01-05", minutes: 80, note: "Office verbs" },
    { minutes: 30, note: "Travel nouns" },
    { material: { id: longNameMaterial.id }, minutes: 15, note: "Airport verbs" },
  ],
  [buildMaterial(), longNameMaterial],
);

async function renderLog() {
  await renderApp({ url: "/log", tables });
}

function listVisibleNotes() {
  return ["Airport verbs", "Travel nouns", "Office verbs"].filter((note) =>
    screen.queryByText(note),
  );
}

async function swipeRow(note: string) {
  fireEvent(screen.getByText(note), "swipeableWillOpen");
  await advanceTime(0);
}

test("an empty log offers to add study", async () => {
  await renderApp({ url: "/log" });

  await pressButton("Add study");

  expect(screen).toHavePathname("/session");
});

test("a day shows the total of its sessions", async () => {
  await renderLog();

  expect(screen.getByText("Today")).toBeVisible();
  expect(screen.getByText("45 min")).toBeVisible();
});

test("a tap opens the session for editing", async () => {
  await renderLog();

  await pressButton(/Office verbs/);

  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("80");
});

test("a session that the server rejected is marked", async () => {
  const services = createRejectingServices("studySession");

  await renderApp({ url: "/log", tables: buildLog([{}]), services });

  expect(screen.getByText("Not backed up")).toBeVisible();
});

test("10,000 sessions mount only the rows near the screen", async () => {
  const studySession = Array.from({ length: 10_000 }, (_, index) =>
    buildSession({ studyDate: addDays(TODAY, -Math.floor(index / 2)) }),
  );
  const services = createFakeServices();
  services.fakeApi.setFailure("network_error");

  await renderApp({
    url: "/log",
    tables: buildTables({ material: [buildMaterial()], studySession }),
    services,
  });

  expect(screen.getAllByText("Word Book").length).toBeLessThan(60);
});

describe("a swipe", () => {
  beforeEach(async () => {
    await renderLog();
    await swipeRow("Travel nouns");
  });

  test("deletes the session after confirmation", async () => {
    await pressButton("Delete");

    expect(listVisibleNotes()).toEqual(["Airport verbs", "Office verbs"]);
  });

  test("keeps the session after Cancel", async () => {
    await pressButton("Cancel");

    expect(screen.getByText("Travel nouns")).toBeVisible();
  });
});

describe("the material filter", () => {
  beforeEach(renderLog);

  test("lists one material's sessions", async () => {
    await pressControl("radio", "Word Book");

    expect(listVisibleNotes()).toEqual(["Travel nouns", "Office verbs"]);
  });

  test("preselects its material for a new session", async () => {
    await pressControl("radio", longNameMaterial.name);

    await pressButton("Add study");

    expect(screen).toHavePathnameWithParams("/session?materialId=app");
  });

  test("resets when its material's last session is deleted", async () => {
    await pressControl("radio", longNameMaterial.name);
    await swipeRow("Airport verbs");

    await pressButton("Delete");

    expect(listVisibleNotes()).toEqual(["Travel nouns", "Office verbs"]);
  });
});

describe("search", () => {
  beforeEach(async () => {
    await renderLog();
    await pressButton("Search");
  });

  test("lists the matching sessions", async () => {
    await typeText("Search", "verbs");

    expect(listVisibleNotes()).toEqual(["Airport verbs", "Office verbs"]);
  });

  test("combines with the material filter", async () => {
    await pressControl("radio", "Word Book");

    await typeText("Search", "verbs");

    expect(listVisibleNotes()).toEqual(["Office verbs"]);
  });

  test("says when nothing matches", async () => {
    await typeText("Search", "grammar");

    expect(screen.getByText("No matching sessions")).toBeVisible();
  });

  test("offers all materials when the filtered one has no match", async () => {
    await pressControl("radio", "Word Book");
    await typeText("Search", "airport");

    await pressButton("Search all materials");

    expect(listVisibleNotes()).toEqual(["Airport verbs"]);
  });

  test.each(["Clear search", "Close search"])(
    "%s lists every session again",
    async (buttonName) => {
      await typeText("Search", "grammar");

      await pressButton(buttonName);

      expect(listVisibleNotes()).toHaveLength(3);
    },
  );
});
