import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useClient } from "~/hooks/use-client";
import { useColors } from "~/hooks/use-colors";

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { sync } = useClient();
  // The spinner retracts unless `refreshing` turns true within `onRefresh`. A mutation's state is late.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.foregroundSubtle}
      colors={[colors.accent]}
      progressBackgroundColor={colors.muted}
    />
  );
}
