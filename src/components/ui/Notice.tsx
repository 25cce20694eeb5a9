import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type Props = {
  icon: string;
  color?: "primary" | "success" | "danger";
  /** Uses the surface colour, because in dark mode the tint equals the player colour. */
  isOnPlayer?: boolean;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

/** A tinted message inside a page. */
export function Notice({
  icon,
  color = "primary",
  isOnPlayer = false,
  title,
  message,
  action,
  onDismiss,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[isOnPlayer ? "surface" : (`${color}Soft` as const)] },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small">{message}</Text>
        {action && (
          <TextButton
            label={action.label}
            color={color}
            style={styles.action}
            onPress={action.onPress}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="times"
          label="Dismiss"
          size={16}
          color="textMuted"
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 12, padding: 16, borderRadius: CARD_RADIUS },
  icon: { paddingTop: 3 },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -12 },
  dismiss: { alignSelf: "flex-start", margin: -12 },
});
