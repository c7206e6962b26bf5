import { useFlashListContext } from "@shopify/flash-list";
import type { ComponentPropsWithRef, ReactElement } from "react";
import { View } from "react-native";

interface FlashListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * The `CellRendererComponent` of a list whose data can shrink. FlashList throws on a layout event
 * for an index that no longer exists: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({ index, onLayout, ...props }: FlashListCellProps): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
