import type { PropsWithChildren, ReactElement, Ref } from "react";
import { ScrollView, View } from "react-native";

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One line of chips that scrolls to the edges of the screen. */
export function ScrollingChipGroup({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-gutter">{children}</View>
      </ScrollView>
    </View>
  );
}
