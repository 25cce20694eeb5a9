import { getDrawerStatusFromState } from "@react-navigation/drawer";
import { DrawerActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FadingModal } from "@/src/components/ui/FadingModal";
import { Touchable } from "@/src/components/ui/Touchable";
import { useTheme } from "@/src/hooks/ui/useTheme";

import { DRAWER_WIDTH, DrawerMenu, type DrawerMenuProps } from "./DrawerMenu";

/** The drawer for reduced motion. React Navigation's own view slides regardless of that setting. */
export function FadingDrawer({ state, navigation }: DrawerMenuProps): ReactNode {
  const { colors } = useTheme();
  const closeDrawer = (): void => navigation.dispatch(DrawerActions.closeDrawer());
  if (getDrawerStatusFromState(state) === "closed") return null;

  return (
    <FadingModal style={styles.row} onClose={closeDrawer}>
      <View style={[styles.drawer, { backgroundColor: colors.surface }]}>
        <DrawerMenu state={state} navigation={navigation} />
      </View>
      <Touchable label="Close menu" style={styles.backdrop} onPress={closeDrawer} />
    </FadingModal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  drawer: { width: DRAWER_WIDTH, borderTopRightRadius: 16, borderBottomRightRadius: 16 },
  backdrop: { flex: 1 },
});
