import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system's text is too large for two labels to share a line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
