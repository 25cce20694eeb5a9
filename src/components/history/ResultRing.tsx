import type { ReactNode } from "react";

import { RATING_COLORS } from "@/src/components/labels";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { getRating } from "@/src/domain/scoring/scoreAttempt";

import { RESULT_SIZE } from "./HistoryRow";

export function ResultRing({ value, maxValue }: { value: number; maxValue: number }): ReactNode {
  const percentage = (100 * value) / maxValue;
  return (
    <ProgressRing
      percentage={percentage}
      size={RESULT_SIZE}
      color={RATING_COLORS[getRating(percentage)]}
    >
      <Text variant="smallStrong" hasLimitedScale>
        {value}
      </Text>
    </ProgressRing>
  );
}
