import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PushPermission } from "~/services/types";

import { useIsForeground } from "./use-is-foreground";
import { useServices } from "./use-services";

/** The notification permission. It is read again on each return to the foreground. */
export function usePushPermission(): UseQueryResult<PushPermission> {
  const { push } = useServices();
  return useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => push.getPermission(),
    enabled: useIsForeground(),
  });
}
