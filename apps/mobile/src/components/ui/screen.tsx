import { clsx } from "clsx";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root of a screen: a header, then a `ScreenScrollView` or a list. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

interface ScreenScrollViewProps extends Pick<ScrollViewProps, "children" | "refreshControl"> {
  /** What lies over or under the end of the content: the last row scrolls clear of it. */
  bottomEdge: "tabBar" | "floatingButtons" | "safeArea";
}

export function ScreenScrollView({
  bottomEdge,
  children,
  refreshControl,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
      <View
        className={clsx(
          "gap-3 px-gutter",
          bottomEdge === "floatingButtons" ? "pb-floating" : "pb-6",
        )}
        style={{ marginBottom: bottomEdge === "safeArea" ? insets.bottom : 0 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
