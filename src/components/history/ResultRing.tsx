import type { ReactNode } from "react";

import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { getRating } from "@/src/domain/scoring/scoreAttempt";

import { RESULT_SIZE } from "./HistoryRow";

const RING_COLORS = { great: "success", close: "star", tryAgain: "danger" } as const;

export function ResultRing({ value, maxValue }: { value: number; maxValue: number }): ReactNode {
  const percentage = (100 * value) / maxValue;
  return (
    <ProgressRing
      percentage={percentage}
      size={RESULT_SIZE}
      color={RING_COLORS[getRating(percentage)]}
    >
      <Text variant="smallStrong" hasLimitedScale>
        {value}
      </Text>
    </ProgressRing>
  );
}
