import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/src/theme/metrics";

type Props = { label: string; isLast?: boolean; onPress(): void };

/** The pill above the record controls that moves on to the next line, or finishes. */
export function AdvanceButton({ label, isLast = false, onPress }: Props): ReactNode {
  const [pressCount, setPressCount] = useState(0);

  function handlePress(): void {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <DoubleTapGuard contentKey={pressCount}>
      <Button
        variant="playerSecondary"
        icon={isLast ? "check" : "arrow-right"}
        label={isLast ? "Done" : label}
        style={styles.pill}
        onPress={handlePress}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row-reverse",
    alignSelf: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    borderRadius: PILL_RADIUS,
  },
});
