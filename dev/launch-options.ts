import { getLinkingURL, parse } from "expo-linking";
import { z } from "zod";

const launchOptionsSchema = z.object({
  apiPort: z.coerce.number().default(Number(process.env.EXPO_PUBLIC_API_PORT || 8000)),
  /** Opens a temporary account with seed data of this many sessions. */
  sessions: z.coerce.number().int().nonnegative().optional(),
  seed: z.coerce.number().int().default(1),
  text: z.enum(["typical", "longest"]).default("typical"),
  scores: z.enum(["typical", "edge-cases"]).default("typical"),
  /** How the fake push service answers the permission request. */
  push: z.enum(["granted", "denied"]).default("granted"),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

declare global {
  /** Set by the end-to-end tests before the page loads. */
  var launchOptionOverrides: Partial<LaunchOptions> | undefined;
}

/** Reads the options from the query of the URL that opened the app, as in `/?sessions=500`. */
export function readLaunchOptions(): LaunchOptions {
  const url = getLinkingURL();
  const queryParams = url ? parse(url).queryParams : null;
  return launchOptionsSchema.parse({ ...queryParams, ...globalThis.launchOptionOverrides });
}
