import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { JYUTPING_UNIT_COUNT } from "@/src/domain/progress/learningPath";
import { useHeardUnitIds } from "@/src/hooks/records/useProgress";

/** The header that the guide's three tabs share. */
export function GuideFrame({ children }: { children: ReactNode }): ReactNode {
  const heardCount = useHeardUnitIds()?.size ?? 0;
  const counter = (
    <Text
      aria-label={`${heardCount} of ${JYUTPING_UNIT_COUNT} sounds heard`}
      variant="small"
      color="textMuted"
      hasLimitedScale
      style={styles.counter}
    >
      {`${heardCount}/${JYUTPING_UNIT_COUNT}`}
    </Text>
  );

  return (
    <Screen title="Jyutping Guide" actions={counter}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: 12 },
});
