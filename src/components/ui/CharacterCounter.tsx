import type { ReactNode } from "react";

import { formatNumber } from "@/src/domain/formatCount";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

import { Text } from "./Text";

export function CharacterCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactNode {
  const length = countCodePoints(text);
  const isFull = length >= maxLength;
  return (
    <Text
      aria-label={`${length} of ${maxLength} characters`}
      variant={isFull ? "smallStrong" : "small"}
      color={isFull ? "danger" : "textMuted"}
      hasLimitedScale
    >
      {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
    </Text>
  );
}
