import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

/** A native modal has its own safe area, and covers the sheets of the screens under it. */
export default function ModalsLayout(): ReactElement {
  return (
    <SafeAreaProvider>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </BottomSheetModalProvider>
    </SafeAreaProvider>
  );
}
