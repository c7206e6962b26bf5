import type { Appearance } from "@fukuro/core/store";
import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme, vars } from "nativewind";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { ColorSchemeContext } from "~/hooks/use-colors";
import { type ColorScheme, PALETTES } from "~/styles/tokens";

/** Converts `#0a0a0a` to `10 10 10`, the form that takes an opacity in a class name. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(colorScheme: ColorScheme): Record<string, string> {
  const entries = Object.entries(PALETTES[colorScheme]);
  return vars(
    Object.fromEntries(entries.map(([token, color]) => [`--${token}`, toRgbChannels(color)])),
  );
}

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { background, border, foreground, danger } = PALETTES[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: {
      background,
      border,
      card: background,
      primary: foreground,
      text: foreground,
      notification: danger,
    },
  };
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  const colorVariables = useMemo(() => createColorVariables(colorScheme), [colorScheme]);
  const navigationTheme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);

  // The platform's own views, such as the keyboard and the root window, follow the choice too.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[colorScheme].background), [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        <View className="flex-1 bg-background" style={colorVariables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
