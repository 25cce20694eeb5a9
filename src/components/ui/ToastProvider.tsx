import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeyboardHeight } from "@/src/hooks/device/useKeyboardHeight";
import { useScreenReaderEnabled } from "@/src/hooks/device/useScreenReaderEnabled";
import { ThemeContext, useTheme } from "@/src/hooks/ui/useTheme";
import { type Toast, ToastClearanceContext, ToastContext } from "@/src/hooks/ui/useToast";
import { createTheme } from "@/src/theme/createTheme";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

import { Card } from "./Card";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const DURATION_MS = 6000;
const SCREEN_READER_DURATION_MS = 20_000;
const BOTTOM_MARGIN = 12;

type ToastBarProps = { toast: Toast; clearance: number; onHide(): void };

function ToastBar({ toast: { message, action }, clearance, onHide }: ToastBarProps): ReactNode {
  const { scheme, textScale } = useTheme();
  const bottom = useSafeAreaInsets().bottom + clearance + BOTTOM_MARGIN;

  return (
    <ThemeContext value={createTheme(scheme === "light" ? "dark" : "light", textScale)}>
      <View testID="toast" style={[styles.overlay, { bottom }]}>
        <Card role="alert" style={styles.toast}>
          <Text variant="small" style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </Card>
      </View>
    </ThemeContext>
  );
}

/** Shows one toast at a time, in the opposite colour scheme so that it stands out. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearance, setClearance] = useState(0);
  const keyboardHeight = useKeyboardHeight();
  const durationMs = useScreenReaderEnabled() ? SCREEN_READER_DURATION_MS : DURATION_MS;

  useEffect(() => {
    if (!toast) return;
    // useAnnouncement would skip a toast that repeats the previous message.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <ToastContext value={setToast}>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      {toast && (
        <ToastBar
          toast={toast}
          clearance={clearance + keyboardHeight}
          onHide={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: MAX_PLAYER_WIDTH - 2 * PAGE_MARGIN,
    minHeight: 52,
    paddingHorizontal: 8,
  },
  message: { flex: 1, padding: 8 },
});
