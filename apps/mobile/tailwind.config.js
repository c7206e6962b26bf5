const path = require("node:path");

const {
  FLOATING_BUTTON_INSET,
  FONT_FAMILY,
  PALETTES,
  RADII,
  SCREEN_GUTTER,
  TYPE_SCALE,
} = require("./src/styles/tokens");

/** @type {import("tailwindcss").Config} */
module.exports = {
  darkMode: "class",
  content: [path.join(__dirname, "{app,src}/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    // ThemeProvider sets these variables to the active palette.
    colors: Object.fromEntries(
      Object.keys(PALETTES.dark).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
    ),
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SCALE).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    extend: {
      // On a phone the preset extends `sans` with the system font, which only `extend` overrides.
      fontFamily: { sans: [FONT_FAMILY] },
      colors: { transparent: "transparent" },
      spacing: { gutter: `${SCREEN_GUTTER}px`, floating: `${FLOATING_BUTTON_INSET}px` },
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
