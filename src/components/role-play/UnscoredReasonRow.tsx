import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import type { UnscoredReason } from "./useUnscoredReason";

export function UnscoredReasonRow({ message, action }: UnscoredReason): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View style={[styles.row, { backgroundColor: colors.playerShade }]}>
      <Text
        variant="small"
        color="onPlayer"
        isCentered={!action}
        hasLimitedScale
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} style={styles.action} onPress={action.onPress}>
          <Text variant="smallStrong" color="onPlayer" hasLimitedScale style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CARD_RADIUS,
  },
  message: { flex: 1, paddingHorizontal: 12, paddingVertical: 4 },
  action: { justifyContent: "center", paddingRight: 12 },
  actionLabel: { textDecorationLine: "underline" },
});
