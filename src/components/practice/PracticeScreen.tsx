import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ReviewStatusCard } from "@/src/components/review/ReviewStatusCard";
import { IconButton } from "@/src/components/ui/IconButton";
import { RowButton } from "@/src/components/ui/RowButton";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";

export function PracticeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Practice"
      navigationButton="menu"
      actions={
        <IconButton icon="history" label="History" onPress={() => navigation.navigate("History")} />
      }
    >
      <ScrollPage>
        <ReviewStatusCard />
        <RowButton
          title="Jyutping Guide"
          subtitle="Initials, finals and tones"
          icon="font"
          onPress={() => navigation.navigate("Guide")}
        />
      </ScrollPage>
    </Screen>
  );
}
