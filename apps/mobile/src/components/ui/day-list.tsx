import type { LocalDate } from "@fukuro/core/dates";
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from "@shopify/flash-list";
import { type ComponentPropsWithRef, type ReactElement, type Ref, useState } from "react";
import { Freeze } from "react-freeze";
import { View } from "react-native";

interface DayListProps<Day> extends FlashListProps<Day> {
  ref?: Ref<FlashListRef<Day>>;
}

/** A virtualized list with one item for each date. */
export function DayList<Day extends { date: LocalDate }>(props: DayListProps<Day>): ReactElement {
  // Under `display: none` every item measures 0, so FlashList would find room for all of them.
  const [isHidden, setIsHidden] = useState(false);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.width === 0)}
    >
      <Freeze freeze={isHidden}>
        <FlashList
          keyExtractor={(day) => day.date}
          CellRendererComponent={DayListCell}
          // By default the list holds its position, which would hide a day added at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          {...props}
        />
      </Freeze>
    </View>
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
