import type { ReactElement } from "react";

import { TabNavigator } from "~/components/shell/tab-navigator";
import { usePushNotifications } from "~/hooks/use-push-notifications";

export default function TabsLayout(): ReactElement {
  usePushNotifications();
  return <TabNavigator />;
}
