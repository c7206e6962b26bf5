import { listLiveRecords } from "@fukuro/core/records";
import { buildMaterial, buildSession, buildTables, DELETED, MATERIAL_ID } from "@fukuro/core/tests";
import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { pressButton, pressControl, selectSegment, typeText } from "../support/interactions";
import { createRejectingServices, renderApp } from "../support/render-app";

const url = "/materials";

async function renderMaterialForm(tables = buildLog([])) {
  const app = await renderApp({ url, tables });
  await pressButton(/Word Book/);
  return app;
}

test("prompts for the first material", async () => {
  await renderApp({ url });

  expect(screen.getByText("Add your first material")).toBeVisible();
});

test("shows a material's total time and session count", async () => {
  await renderApp({ url, tables: buildLog([{ minutes: 50 }, { minutes: 30 }]) });

  expect(screen.getByText("1 h 20 min · 2 sessions")).toBeVisible();
});

test("marks a material that the server rejected", async () => {
  const services = createRejectingServices("material");

  await renderApp({ url, tables: buildLog([]), services });

  expect(screen.getByText("Not backed up")).toBeVisible();
});

test("lists a material that was added from the Archived list", async () => {
  await renderApp({ url });
  await selectSegment("Archived");
  await pressButton("New material");
  await typeText("Material name", " Podcast ");

  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Podcast" })).toBeVisible();
});

test("saves a new name and type", async () => {
  const app = await renderMaterialForm();
  await typeText("Material name", "Science talks");
  await pressControl("radio", "Video");

  await pressButton("Save");

  expect(listLiveRecords(app.getStoredState().tables.material)).toMatchObject([
    { id: MATERIAL_ID, name: "Science talks", type: "video" },
  ]);
});

test.each([
  [" ", "Enter a name."],
  ["a".repeat(41), "Use 40 characters or fewer."],
])("refuses the name %j and keeps it in the field", async (name, expectedMessage) => {
  await renderMaterialForm();
  await typeText("Material name", name);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Material name")).toHaveProp("value", name);
});

describe("archiving", () => {
  test("moves the material to Archived", async () => {
    await renderMaterialForm();

    await pressButton("Archive");

    expect(screen.getByText("No active materials")).toBeVisible();
    await selectSegment("Archived");
    expect(screen.getByText("Word Book")).toBeVisible();
  });

  test("can be undone", async () => {
    await renderMaterialForm();
    await pressButton("Archive");

    await pressButton("Undo");

    expect(screen.getByText("Word Book")).toBeVisible();
  });

  test("keeps a name that was just typed", async () => {
    const app = await renderMaterialForm();
    await typeText("Material name", "Word Book 2026");

    await pressButton("Archive");

    expect(listLiveRecords(app.getStoredState().tables.material)).toMatchObject([
      { name: "Word Book 2026", archived: true },
    ]);
  });
});

test.each([
  ["an archived material", { archived: true }],
  ["a studied material that another device deleted", DELETED],
])("unarchives %s", async (_description, fields) => {
  const tables = buildTables({ material: [buildMaterial(fields)], studySession: [buildSession()] });
  await renderApp({ url, tables });
  await selectSegment("Archived");
  await pressButton(/Word Book/);

  await pressButton("Unarchive");

  await selectSegment("Active");
  expect(screen.getByText("Word Book")).toBeVisible();
});

describe("deleting", () => {
  test("is not offered for a material with sessions", async () => {
    await renderMaterialForm(buildLog([{}]));

    expect(screen.getByText(/can be archived, but not deleted/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Delete material" })).toBeNull();
  });

  test("removes a material without sessions after confirmation", async () => {
    await renderMaterialForm();
    await pressButton("Delete material");

    await pressButton("Delete");

    expect(screen.getByText("Add your first material")).toBeVisible();
  });
});

test("refuses a second material with the same name", async () => {
  await renderApp({ url: "/material", tables: buildLog([]) });
  await typeText("Material name", "word book");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "You already have a material with this name.",
  );
});
