import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** True when a line holds little text: on the smallest phones, or with large system text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
