import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Wraps a control that replaces the one just tapped, and ignores touches right after mounting. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={{ pointerEvents: isEnabled ? "auto" : "none" }}>{children}</View>;
}
