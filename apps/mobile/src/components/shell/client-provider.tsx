import { createClient } from "@fukuro/core/client";
import { memoize } from "@fukuro/core/records";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";

import { ClientContext } from "~/hooks/use-client";
import { useIsForeground } from "~/hooks/use-is-foreground";
import { useServices } from "~/hooks/use-services";

// Two stores on one storage would overwrite each other, so a remount gets the same client.
const getClient = memoize(createClient);

/** Opens the stored data, and syncs it while the app is in the foreground. */
export function ClientProvider({ children }: PropsWithChildren): ReactElement {
  const client = getClient(useServices());
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    client.sync.start();
    return () => client.sync.stop();
  }, [client, isForeground]);

  return <ClientContext value={client}>{children}</ClientContext>;
}
