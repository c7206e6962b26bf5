import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { BottomFade } from "./bottom-fade";

/** Holds a tab's main actions over the end of its list. */
export function FloatingButtons({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <BottomFade color="background" className="bottom-0 h-floating" />
      <View className="absolute bottom-3 right-gutter flex-row items-center gap-2">{children}</View>
    </>
  );
}
