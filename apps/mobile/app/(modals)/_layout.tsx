import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { SheetProvider } from "~/components/ui/sheet-provider";

/** A native modal has its own safe area, and covers the sheets of the screens under it. */
export default function ModalsLayout(): ReactElement {
  return (
    <SafeAreaProvider>
      <SheetProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetProvider>
    </SafeAreaProvider>
  );
}
