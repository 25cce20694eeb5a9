import { type ReactNode, useState } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PermissionGate } from "@/src/components/player/PermissionGate";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { StepCounter } from "@/src/components/player/StepCounter";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";

import { LineComparison } from "./LineComparison";

export function RecordAndCompareScreen({
  route,
  navigation,
}: RootScreenProps<"RecordAndCompare">): ReactNode {
  const { lines, initialIndex, category } = route.params;
  const [lineIndex, setLineIndex] = useState(initialIndex);

  function advanceLine(): void {
    if (lineIndex === lines.length - 1) navigation.goBack();
    else setLineIndex(lineIndex + 1);
  }

  return (
    <CategoryTheme category={category}>
      <PlayerScreen
        title="Record and compare"
        actions={<StepCounter noun="Line" index={lineIndex} count={lines.length} />}
      >
        <PermissionGate input="microphone">
          <LineComparison lines={lines} lineIndex={lineIndex} onAdvance={advanceLine} />
        </PermissionGate>
      </PlayerScreen>
    </CategoryTheme>
  );
}
