import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
};

export function CheckboxRow({ label, description, isChecked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? "check-square" : "square"}
        size={24}
        color={isChecked ? "primary" : "textMuted"}
        isOutline={!isChecked}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 8 },
  text: { flex: 1 },
});
