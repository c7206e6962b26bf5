import type { ReactElement } from "react";

import { EmailCodeScreen } from "~/components/account/email-code-screen";
import { useInitialStoreState } from "~/hooks/use-client";

export default function RegisterEmailRoute(): ReactElement {
  // Read once, so that the title does not change while the finished screen slides out.
  const hasEmail = useInitialStoreState((state) => state.account.email !== null);
  return <EmailCodeScreen purpose={hasEmail ? "change" : "register"} />;
}
