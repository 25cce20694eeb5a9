import type { ReactNode } from "react";

import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";

type Props = { correctCount: number; totalCount: number };

export function FractionRing({ correctCount, totalCount }: Props): ReactNode {
  return (
    <ProgressRing percentage={(100 * correctCount) / totalCount} size={112}>
      <Text variant="title" hasLimitedScale>{`${correctCount}/${totalCount}`}</Text>
    </ProgressRing>
  );
}
