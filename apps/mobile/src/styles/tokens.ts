// The colors are JSON because app.config.ts, which cannot import TypeScript, reads them too.
import colors from "./colors.json";

export type ColorScheme = keyof typeof colors;
export type ColorToken = keyof typeof colors.dark;
export type Palette = Record<ColorToken, string>;

/** The colors that carry meaning: `accent` is study time, `coin` is coins and warnings. */
export type Tone = "accent" | "coin" | "danger" | "info" | "success" | "foregroundMuted";

export const PALETTES: Record<ColorScheme, Palette> = colors;

export const FONT_FAMILY = "Geist";

export const TYPE_SCALE = {
  display: { fontSize: 64, lineHeight: 72 },
  hero: { fontSize: 44, lineHeight: 48 },
  title: { fontSize: 28, lineHeight: 34 },
  figure: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 20, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const RADII = { field: 12, button: 14, card: 16, sheet: 24 } as const;

export const SCREEN_GUTTER = 20;
export const TAB_BAR_HEIGHT = 56;
/** The height above the tab bar that the floating buttons cover, with their margins. */
export const FLOATING_BUTTON_INSET = 84;

export const SPRING_CONFIG = { damping: 15, stiffness: 400, mass: 0.8 } as const;
export const PRESSED_SCALE = 0.97;
