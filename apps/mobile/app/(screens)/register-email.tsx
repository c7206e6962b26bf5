import { type ReactElement, useState } from "react";

import { EmailCodeScreen } from "~/components/account/email-code-screen";
import { useClient } from "~/hooks/use-client";

export default function RegisterEmailRoute(): ReactElement {
  const { store } = useClient();
  // Read once, so that the title does not change while the finished screen slides out.
  const [hasEmail] = useState(() => store.getState().account.email !== null);
  return <EmailCodeScreen purpose={hasEmail ? "change" : "register"} />;
}
