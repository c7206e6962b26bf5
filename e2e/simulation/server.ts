import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { setTimeout } from "node:timers/promises";

import { getServerEnvironment } from "../support/environment";
import { getOutbox } from "../support/outbox";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const PORT = Number(process.env.SIMULATION_API_PORT ?? 8130);
const POLL_INTERVAL_MS = 100;

export const BASE_URL = `http://127.0.0.1:${PORT}`;

/** Starts the development server on its own database. Resolves to the function that stops it. */
export async function startServer(): Promise<() => void> {
  const server = spawn("poetry", ["-C", SERVER_DIRECTORY, "run", "python", "-m", "dev"], {
    stdio: ["ignore", "ignore", "pipe"],
    env: {
      ...process.env,
      ...getServerEnvironment({ port: PORT, databaseSuffix: "simulation" }),
    },
  });
  // Django warns about every 4xx response, and the simulated faults cause many.
  createInterface(server.stderr).on("line", (line) => {
    if (!line.includes(" WARNING ")) console.error(line);
  });
  await once(server, "spawn");

  while (!(await isHealthy())) {
    const { exitCode, signalCode } = server;
    if (exitCode !== null || signalCode !== null) {
      throw new Error(`The server exited: exitCode=${exitCode}, signalCode=${signalCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return () => server.kill();
}

async function isHealthy(): Promise<boolean> {
  const response = await fetch(`${BASE_URL}/health`).catch(() => null);
  return response?.ok ?? false;
}

export async function readLastCode(email: string): Promise<string> {
  const { emails } = await getOutbox(BASE_URL);
  const code = emails.findLast(({ to }) => to === email)?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The outbox has no code: email=${email}`);
  return code;
}
