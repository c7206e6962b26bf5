import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from "./expo-cli";

// Prebuild writes into its project, so it runs on a copy.
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "fukuro-prebuild-"));
const projectDirectory = path.join(temporaryDirectory, "apps/mobile");
after(() => rmSync(temporaryDirectory, { recursive: true }));
cpSync(APP_DIRECTORY, projectDirectory, { recursive: true });
symlinkSync(
  path.join(REPOSITORY_DIRECTORY, "node_modules"),
  path.join(temporaryDirectory, "node_modules"),
);
runExpo(projectDirectory, ["prebuild", "--no-install", "--clean"]);

const infoPlist = readFileSync(path.join(projectDirectory, "ios/Fukuro/Info.plist"), "utf8");
const androidDirectory = path.join(projectDirectory, "android/app/src/main");
const manifest = readFileSync(path.join(androidDirectory, "AndroidManifest.xml"), "utf8");

test("the iOS project asks for no protected resource", () => {
  assert.doesNotMatch(infoPlist, /UsageDescription/);
});

test("the iOS project embeds the four font weights", () => {
  assert.equal(infoPlist.match(/Geist_\w+\.ttf/g)?.length, 4);
});

test("the Android app's own manifest asks only for the network and vibration", () => {
  const permissions = [...manifest.matchAll(/"android\.permission\.(\w+)"\/>/g)].map(
    (match) => match[1],
  );

  assert.deepEqual(permissions, ["INTERNET", "VIBRATE"]);
});

test("the Android project embeds the four font weights", () => {
  const fileNames = readdirSync(path.join(androidDirectory, "res/font"));

  assert.equal(fileNames.filter((name) => name.endsWith(".ttf")).length, 4);
});

test("the Android layout stays left to right in every language", () => {
  const strings = readFileSync(path.join(androidDirectory, "res/values/strings.xml"), "utf8");

  assert.match(strings, /"ExpoLocalization_supportsRTL"[^>]*>false</);
});
