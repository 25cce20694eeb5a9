import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, marginBottom: -2, marginLeft: 2 },
});
