import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactNode } from "react";

import { DrawerMenu } from "@/src/components/navigation/DrawerMenu";
import type { DrawerParamList } from "@/src/components/navigation/routes";

import { TabNavigator } from "./TabNavigator";

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator(): ReactNode {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{ headerShown: false, drawerType: "front", drawerStyle: { width: 272 } }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
