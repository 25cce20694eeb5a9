import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { FavoritesScreen } from "@/src/components/favorites/FavoritesScreen";
import { HomeScreen } from "@/src/components/home/HomeScreen";
import { ListenScreen } from "@/src/components/listen/ListenScreen";
import type { TabParamList } from "@/src/components/navigation/routes";
import { createTabOptions, useTabNavigatorOptions } from "@/src/components/navigation/tabOptions";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { SearchScreen } from "@/src/components/search/SearchScreen";
import { useToastClearance } from "@/src/hooks/ui/useToast";
import { TAB_BAR_HEIGHT } from "@/src/theme/metrics";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useToastClearance(TAB_BAR_HEIGHT);
  return (
    <Tab.Navigator screenOptions={useTabNavigatorOptions()}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions("Home", "home")} />
      <Tab.Screen
        name="Practice"
        component={PracticeScreen}
        options={createTabOptions("Practice", "microphone")}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions("Search", "search")}
      />
      <Tab.Screen
        name="Listen"
        component={ListenScreen}
        options={createTabOptions("Listen", "headphones")}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={createTabOptions("Favourites", "star")}
      />
    </Tab.Navigator>
  );
}
