import { getDrawerStatusFromState } from "@react-navigation/drawer";
import {
  DrawerActions,
  type DrawerNavigationState,
  type NavigationHelpers,
  type ParamListBase,
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Brand } from "@/src/components/art/Brand";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";

export const DRAWER_WIDTH = 272;

const ENTRIES = [
  { label: "Home", icon: "home", route: "Tabs", params: { screen: "Home" } },
  { label: "History", icon: "history", route: "History" },
  { label: "Settings", icon: "cog", route: "Settings" },
  { label: "About", icon: "info-circle", route: "About" },
];

export type DrawerMenuProps = {
  state: DrawerNavigationState<ParamListBase>;
  navigation: Pick<NavigationHelpers<ParamListBase>, "dispatch" | "navigate">;
};

export function DrawerMenu({ state, navigation }: DrawerMenuProps): ReactNode {
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      aria-hidden={getDrawerStatusFromState(state) === "closed"}
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <ScrollView>
        <View style={styles.brand}>
          <Brand />
        </View>
        <Divider />
        <View style={styles.entries}>
          {ENTRIES.map(({ label, icon, route, params }) => (
            <Touchable
              key={route}
              role="menuitem"
              label={label}
              style={styles.entry}
              onPress={() => {
                navigation.dispatch(DrawerActions.closeDrawer());
                navigation.navigate(route, params);
              }}
            >
              <View style={styles.icon}>
                <Icon name={icon} color="textMuted" />
              </View>
              <Text variant="bodyStrong">{label}</Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  brand: { paddingTop: 32, paddingBottom: 24 },
  entries: { paddingVertical: 8 },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 54,
    paddingHorizontal: 24,
  },
  icon: { width: 22, alignItems: "center" },
});
