import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** Holds a tab's main actions over the end of its list. */
export function FloatingButtons({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="absolute bottom-4 right-gutter flex-row items-center gap-2">{children}</View>
  );
}
