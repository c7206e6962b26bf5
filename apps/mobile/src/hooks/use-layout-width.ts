import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface LayoutWidth {
  /** 0 until the first layout. */
  width: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the width of the view that receives `handleLayout`, for charts drawn in points. */
export function useLayoutWidth(): LayoutWidth {
  const [width, setWidth] = useState(0);
  return { width, handleLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
