import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { HomeScreen } from "@/src/components/home/HomeScreen";
import type { TabParamList } from "@/src/components/navigation/routes";
import { createTabOptions, useTabNavigatorOptions } from "@/src/components/navigation/tabOptions";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={useTabNavigatorOptions()}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions("Home", "home")} />
      <Tab.Screen
        name="Practice"
        component={PracticeScreen}
        options={createTabOptions("Practice", "microphone")}
      />
    </Tab.Navigator>
  );
}
