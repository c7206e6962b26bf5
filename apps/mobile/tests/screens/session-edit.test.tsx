import { listLiveRecords } from "@fukuro/core/records";
import { screen } from "@testing-library/react-native";

import { buildLog } from "../support/build-log";
import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

async function renderEditForm(studyDate) {
  const tables = buildLog([{ studyDate }]);
  const [session] = listLiveRecords(tables.studySession);
  return renderApp({ url: `/session?id=${session.id}`, tables });
}

test("lists the five reviews with their states", async () => {
  await renderEditForm("2027-01-08");

  expect(screen.getAllByText("Due")).toHaveLength(1);
  expect(screen.getAllByText("Upcoming")).toHaveLength(4);
});

test("saves a session that a flight has left dated tomorrow", async () => {
  const { getStoredState } = await renderEditForm("2027-01-10");
  await typeText("What you studied", "Edited in Vancouver");

  await pressButton("Save");

  expect(listLiveRecords(getStoredState().tables.studySession)).toMatchObject([
    { studyDate: "2027-01-10", note: "Edited in Vancouver" },
  ]);
});

test("Delete removes the session and keeps its coins", async () => {
  await renderEditForm("2027-01-08");
  await pressButton("Delete session");

  await pressButton("Delete");

  expect(screen.getByText("No reviews due. Log your first study to start.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Balance: 10 coins" })).toBeVisible();
});

test("a link to a missing session says so", async () => {
  await renderApp({ url: "/session?id=missing" });

  expect(screen.getByText("There’s nothing here")).toBeVisible();
});
