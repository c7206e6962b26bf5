import type { Tone } from "./tokens";

// Tailwind finds class names by scanning the source, so each is written in full.
export const TINT_CLASS_NAMES: Record<Tone, string> = {
  accent: "bg-accent/15",
  coin: "bg-coin/15",
  danger: "bg-danger/15",
  info: "bg-info/15",
  success: "bg-success/15",
  foregroundMuted: "bg-foregroundMuted/15",
};
