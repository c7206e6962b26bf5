import { execSync } from "node:child_process";

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
}

/** The environment of a development server that has its own port and database. */
export function getServerEnvironment(options: {
  port: number;
  databaseSuffix: string;
}): Record<string, string> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres:///fukuro");
  databaseUrl.pathname += `_${options.databaseSuffix}`;
  return {
    DATABASE_URL: databaseUrl.href,
    API_HOST: "127.0.0.1",
    API_PORT: String(options.port),
    // Empty rates turn the throttles off, because every test device shares one address.
    THROTTLE_ACCOUNT_RATE: "",
    THROTTLE_REGISTRATION_RATE: "",
    THROTTLE_EMAIL_CODE_RATE: "",
  };
}
