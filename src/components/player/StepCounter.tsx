import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/ui/Text";

type Props = { noun: "Line" | "Word"; index: number; count: number };

/** A header's position in a sequence. A sequence of one has none. */
export function StepCounter({ noun, index, count }: Props): ReactNode {
  if (count <= 1) return null;
  return (
    <Text
      aria-label={`${noun} ${index + 1} of ${count}`}
      variant="small"
      color="onPlayer"
      hasLimitedScale
      style={styles.counter}
    >
      {`${index + 1}/${count}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: 12 },
});
