import type { LocalDate } from "@fukuro/core/dates";
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from "@shopify/flash-list";
import type { ComponentPropsWithRef, ReactElement, Ref } from "react";
import { View } from "react-native";

interface DayListProps<Day> extends FlashListProps<Day> {
  ref?: Ref<FlashListRef<Day>>;
}

/** A virtualized list with one item for each date. */
export function DayList<Day extends { date: LocalDate }>(props: DayListProps<Day>): ReactElement {
  return (
    <FlashList
      keyExtractor={(day) => day.date}
      CellRendererComponent={DayListCell}
      // By default the list holds its position, which would hide a day added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

interface DayListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * After its data shrinks, FlashList throws on a layout event for an index that no longer exists:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function DayListCell({ index, onLayout, ...props }: DayListCellProps): ReactElement {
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
