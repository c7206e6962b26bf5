import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useClient } from "~/hooks/use-client";
import { useColors } from "~/hooks/use-colors";

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { sync } = useClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => sync.syncNow() });

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.foregroundSubtle}
      colors={[colors.accent]}
      progressBackgroundColor={colors.muted}
    />
  );
}
