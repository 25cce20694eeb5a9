import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";
import type { ColorName } from "@/src/theme/colors";

export type CaptureMessageProps = {
  icon?: string;
  color?: ColorName;
  title: string;
  message: string;
  /** False for a message that appears while the app plays audio. */
  isAnnounced?: boolean;
};

/** A hint or a result, inside a card. */
export function CaptureMessage({
  icon,
  color,
  title,
  message,
  isAnnounced = true,
}: CaptureMessageProps): ReactNode {
  const { isCompact } = useLayout();
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);

  return (
    <View accessible style={styles.message}>
      <View style={styles.titleRow}>
        {icon ? <Icon name={icon} color={color} /> : null}
        <Text variant="heading" color={color} hasLimitedScale={isCompact} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant={isCompact ? "caption" : "small"} color="textMuted">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
