import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import type { BackupMessage } from "./backupMessages";

type Props = BackupMessage & { color: "success" | "danger"; onClose(): void };

export function BackupOutcome({ title, message, color, onClose }: Props): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <View style={styles.header}>
        <IconDisc
          icon={color === "success" ? "check" : "exclamation"}
          size={40}
          background={`${color}Soft`}
          color={color}
        />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{message}</Text>
      <DoubleTapGuard>
        <Button label={color === "success" ? "Done" : "Got it"} onPress={onClose} />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
