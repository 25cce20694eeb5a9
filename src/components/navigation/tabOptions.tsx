import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/src/components/ui/Icon";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { TAB_BAR_HEIGHT } from "@/src/theme/metrics";

export function useTabNavigatorOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: {
      fontFamily: "System",
      fontSize: 11,
      lineHeight: 14,
      marginHorizontal: -4,
      maxWidth: 200,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function createTabOptions(title: string, icon: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={19} color={focused ? "primary" : "textMuted"} />
    ),
  };
}
