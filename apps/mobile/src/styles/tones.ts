import type { ColorToken, Tone } from "./tokens";

/** The colors of bars and tints. A light theme's tones are darkened for text, and dull as areas. */
export const FILL_COLORS: Record<Tone, ColorToken> = {
  accent: "accentFill",
  coin: "coinFill",
  danger: "dangerFill",
  info: "infoFill",
  success: "successFill",
  foregroundMuted: "foregroundMuted",
};

// Tailwind finds class names by scanning the source, so each is written in full.
export const TINT_CLASS_NAMES: Record<Tone, string> = {
  accent: "bg-accentFill/15",
  coin: "bg-coinFill/15",
  danger: "bg-dangerFill/15",
  info: "bg-infoFill/15",
  success: "bg-successFill/15",
  foregroundMuted: "bg-foregroundMuted/15",
};
