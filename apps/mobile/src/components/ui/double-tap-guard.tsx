import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** For controls that appear where the user has just tapped: it ignores touches right after mount. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A collapsable view is flattened on the change to "auto", which blurs a focused input inside it.
  return (
    <View collapsable={false} style={{ pointerEvents: isEnabled ? "auto" : "none" }}>
      {children}
    </View>
  );
}
