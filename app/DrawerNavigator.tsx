import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { DRAWER_WIDTH, DrawerMenu } from "@/src/components/navigation/DrawerMenu";
import { FadingDrawer } from "@/src/components/navigation/FadingDrawer";
import type { DrawerParamList } from "@/src/components/navigation/routes";

import { TabNavigator } from "./TabNavigator";

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Drawer.Navigator
      layout={({ children: slidingDrawerView, state, navigation, descriptors }) =>
        isMotionReduced ? (
          <>
            {descriptors[state.routes[state.index].key].render()}
            <FadingDrawer state={state} navigation={navigation} />
          </>
        ) : (
          <>{slidingDrawerView}</>
        )
      }
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: { width: DRAWER_WIDTH },
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
