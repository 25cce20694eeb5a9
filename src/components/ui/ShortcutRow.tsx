import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TouchableCard } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: string; label: string; onPress(): void };

/** A link below Home's continue card. It is short, so that the card stays dominant. */
export function ShortcutRow({ icon, label, onPress }: Props): ReactNode {
  return (
    <TouchableCard label={label} style={styles.row} onPress={onPress}>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={13} color="textMuted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: 10,
    paddingHorizontal: 20,
    paddingVertical: 13,
  },
  label: { flex: 1 },
});
