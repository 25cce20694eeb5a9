import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { GuideFrame } from "@/src/components/guide/GuideFrame";
import { GuideTab } from "@/src/components/guide/GuideTab";
import { createTabOptions, useTabNavigatorOptions } from "@/src/components/navigation/tabOptions";
import type { JyutpingUnitKind } from "@/src/domain/content/types";
import { useToastClearance } from "@/src/hooks/ui/useToast";
import { TAB_BAR_HEIGHT } from "@/src/theme/metrics";

const Tab = createBottomTabNavigator<Record<JyutpingUnitKind, undefined>>();

const TABS = [
  { kind: "initial", title: "Initials", icon: "font" },
  { kind: "final", title: "Finals", icon: "spell-check" },
  { kind: "tone", title: "Tones", icon: "wave-square" },
] as const;

export function GuideNavigator(): ReactNode {
  useToastClearance(TAB_BAR_HEIGHT);
  return (
    <Tab.Navigator backBehavior="none" screenOptions={useTabNavigatorOptions()}>
      {TABS.map(({ kind, title, icon }) => (
        <Tab.Screen key={kind} name={kind} options={createTabOptions(title, icon)}>
          {() => (
            <GuideFrame>
              <GuideTab kind={kind} />
            </GuideFrame>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
