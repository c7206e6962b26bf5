import { execFileSync } from "node:child_process";
import path from "node:path";

import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { renderApp } from "../support/render-app";

// A browser reads the classes as CSS. On a phone, NativeWind converts them with its own rules.
const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli.js"), "--input", "src/styles/globals.css"],
  {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test("text is set in Geist on the type scale", async () => {
  await renderApp({ url: "/log", deviceState: { appearance: "dark" } });

  expect(screen.getByRole("heading", { name: "Log" })).toHaveStyle({
    fontFamily: "Geist",
    fontWeight: "700",
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    color: "#fafafa",
  });
});

test.each([
  ["dark", "rgba(250, 250, 250, 1)"],
  ["light", "rgba(10, 10, 10, 1)"],
])("a color class takes its value from the %s palette", async (appearance, backgroundColor) => {
  await renderApp({ deviceState: { appearance } });

  expect(screen.getByRole("button", { name: "Add study" })).toHaveStyle({ backgroundColor });
});

test("a focused input has the accent border", async () => {
  await renderApp({ url: "/material", deviceState: { appearance: "light" } });

  fireEvent(screen.getByLabelText("Material name"), "focus");

  expect(screen.getByLabelText("Material name")).toHaveStyle({
    borderColor: "rgba(86, 69, 214, 1)",
  });
});
