import { Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Gift from "lucide-react-native/icons/gift";
import House from "lucide-react-native/icons/house";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "~/components/ui/icon";
import { useColors } from "~/hooks/use-colors";
import { FONT_FAMILY, TAB_BAR_HEIGHT } from "~/styles/tokens";

const TABS = [
  { routeName: "index", titleKey: "home", icon: House },
  { routeName: "log", titleKey: "log", icon: List },
  { routeName: "progress", titleKey: "progress", icon: ChartColumn },
  { routeName: "rewards", titleKey: "rewards", icon: Gift },
  { routeName: "settings", titleKey: "settings", icon: Settings },
] as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.foreground,
        tabBarInactiveTintColor: colors.foregroundSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILY,
          fontSize: 11,
          lineHeight: 16,
          fontWeight: "500",
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`shell.tabs.${titleKey}`),
            // iOS's default label appends the tab's position in English.
            tabBarAccessibilityLabel: t(`shell.tabs.${titleKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? "foreground" : "foregroundSubtle"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
