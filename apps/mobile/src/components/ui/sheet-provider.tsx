import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { View } from "react-native";
import { createStore } from "zustand";

import { OpenSheetCountContext, useIsSheetOpen } from "~/hooks/use-open-sheets";

/** Draws the sheets of its descendants over them. A sheet reads only the contexts above this. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCountStore] = useState(() => createStore(() => 0));

  return (
    <OpenSheetCountContext value={openSheetCountStore}>
      <BottomSheetModalProvider>
        <ContentUnderSheets>{children}</ContentUnderSheets>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Keeps screen readers in an open sheet. `aria-modal` hides only a view's siblings, and only on iOS. */
function ContentUnderSheets({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useIsSheetOpen();

  return (
    <View
      // A flattened view would be created with each sheet, which reparents the native screens.
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? "no-hide-descendants" : "auto"}
      className="flex-1"
    >
      {children}
    </View>
  );
}
