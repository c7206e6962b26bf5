import type { ReactElement } from "react";

import { EmailCodeScreen } from "~/components/account/email-code-screen";
import { useStoreState } from "~/hooks/use-client";

export default function RestoreRoute(): ReactElement {
  const lastEmail = useStoreState((state) => state.account.lastEmail);
  return <EmailCodeScreen purpose="restore" initialEmail={lastEmail ?? ""} />;
}
