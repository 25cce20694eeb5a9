import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/src/hooks/ui/useLayout";

import { Button } from "./Button";
import { Card } from "./Card";
import { FadingModal } from "./FadingModal";
import { Text } from "./Text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  /** Extra controls below the message. */
  children?: ReactNode;
};

/** Confirms a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <FadingModal style={styles.backdrop} onClose={onCancel}>
      <Card
        role="alertdialog"
        aria-modal
        style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
        </ScrollView>
        <View style={[styles.buttons, !isCompact && styles.buttonRow]}>
          <Button variant="neutral" label={cancelLabel} style={styles.button} onPress={onCancel} />
          <Button variant="danger" label={confirmLabel} style={styles.button} onPress={onConfirm} />
        </View>
      </Card>
    </FadingModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", padding: 20 },
  dialog: { flexShrink: 1, width: "100%", maxWidth: 400, gap: 20, padding: 20, borderRadius: 20 },
  body: { gap: 8 },
  buttons: { gap: 8 },
  buttonRow: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
