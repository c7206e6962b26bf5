import { Portal } from "@gorhom/portal";
import { useImperativeHandle } from "react";

export { PortalProvider as BottomSheetModalProvider } from "@gorhom/portal";

/** The library's own mock does not render at the provider, and never reports a dismissal. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present: () => {}, dismiss: onDismiss }));
  return <Portal>{children}</Portal>;
}
