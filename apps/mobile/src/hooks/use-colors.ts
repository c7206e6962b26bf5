import { createContext, use } from "react";

import { type ColorScheme, type Palette, PALETTES } from "~/styles/tokens";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

/** Returns the active palette, for props that take a color value instead of a class name. */
export function useColors(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}
