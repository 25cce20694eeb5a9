import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/colors";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  description?: string;
  icon: string;
  color?: ColorName;
  iconColor?: ColorName;
  isExpanded?: boolean;
  onPress(): void;
};

export function SettingsRow({
  title,
  description,
  icon,
  color,
  iconColor,
  isExpanded,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      aria-expanded={isExpanded}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={styles.icon}>
        <Icon name={icon} size={17} color={iconColor ?? color} />
      </View>
    </Touchable>
  );
}

/** A card of SettingsRows with a divider between them. */
export function SettingsGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  icon: { width: 22, alignItems: "center" },
  group: { overflow: "hidden" },
  divider: { paddingHorizontal: 16 },
});
