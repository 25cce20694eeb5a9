import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { title: string; subtitle: string; icon: string; onPress(): void };

export function RowButton({ title, subtitle, icon, onPress }: Props): ReactNode {
  return (
    <TouchableCard label={title} accessibilityHint={subtitle} style={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <View style={styles.icon}>
        <Icon name={icon} size={19} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  icon: { width: 24, alignItems: "center" },
});
