import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

beforeEach(async () => {
  await renderApp({ url: "/settings" });
  await pressButton(/Language/);
});

test("an open sheet hides the screen under it from screen readers", () => {
  expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();
});

test("a closed sheet gives the screen back to screen readers", async () => {
  await pressControl("radio", "English");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a sheet closes when a link leaves its tab", async () => {
  await act(async () => router.navigate("/"));

  expect(screen.queryByRole("radio", { name: "English" })).toBeNull();
});
