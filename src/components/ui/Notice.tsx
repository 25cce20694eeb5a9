import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/ui/useLayout";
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

const ICON_COLUMN_WIDTH = 30;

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
  const { isCompact } = useLayout();
  const backgroundColor = colors[isOnPlayer ? "surface" : (`${color}Soft` as const)];

  return (
    <View style={[styles.notice, { backgroundColor, padding: isCompact ? 12 : 16 }]}>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon name={icon} size={16} color={color} />
        </View>
        <Text variant={isCompact ? "smallStrong" : "bodyStrong"} style={styles.title}>
          {title}
        </Text>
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
      <View style={!isCompact && styles.indentedBody}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 2, borderRadius: CARD_RADIUS },
  header: { flexDirection: "row", alignItems: "center" },
  icon: { width: ICON_COLUMN_WIDTH },
  title: { flex: 1 },
  dismiss: { alignSelf: "flex-start", marginVertical: -10, marginRight: -12 },
  indentedBody: { paddingLeft: ICON_COLUMN_WIDTH },
  action: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -8 },
});
