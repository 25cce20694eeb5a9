import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

export type PlayerMessageProps = { icon: string; title: string; message: string };

/** An announced state, drawn on the player colour and centred in a PlayerBody's free height. */
export function PlayerMessage({ icon, title, message }: PlayerMessageProps): ReactNode {
  const { isCompact } = useLayout();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.container}>
      {!isCompact && <IconDisc icon={icon} size={72} background="playerShade" color="onPlayer" />}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isCompact ? "bodyStrong" : "heading"}
          color="onPlayer"
          isCentered
        >
          {title}
        </Text>
        <Text variant={isCompact ? "small" : "body"} color="onPlayer" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    paddingVertical: 8,
  },
  text: { gap: 6, maxWidth: 340 },
});
