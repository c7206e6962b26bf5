import { execFileSync } from "node:child_process";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.join(__dirname, "../..");
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "apps/mobile");
const EXPO_CLI_PATH = require.resolve("expo/bin/cli", { paths: [APP_DIRECTORY] });

export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
