import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/src/hooks/ui/useLayout";
import { ThemeContext, useTheme } from "@/src/hooks/ui/useTheme";
import { useRequiredContext } from "@/src/hooks/useRequiredContext";
import { MAX_PLAYER_WIDTH } from "@/src/theme/metrics";

import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetChrome";
import { SheetHostContext } from "./SheetHost";

type Props = {
  onClose(): void;
  /** Called when the opening animation ends. */
  onOpen?(): void;
  /** For long content: opens at a fixed part of the screen's height, and expands when dragged. */
  isExpandable?: boolean;
  /** A new value remounts `children` and resets the scroll offset. */
  contentKey?: number;
  children: ReactNode;
};

/** Leaves room to tap the backdrop above a sheet of full height. */
const TOP_MARGIN = 44;
const EXPANDABLE_SNAP_POINTS = ["66%", "100%"];
const COMPACT_SNAP_POINTS = ["100%"];

/** A bottom sheet that is open while it is mounted. Unmount it before navigating elsewhere. */
export function Sheet({
  onClose,
  onOpen,
  isExpandable = false,
  contentKey,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const snapPoints = useLayout().isCompact ? COMPACT_SNAP_POINTS : EXPANDABLE_SNAP_POINTS;
  const registerSheet = useRequiredContext(SheetHostContext, "SheetHostContext");
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // Otherwise a hiding keyboard cancels the closing animation, and the host keeps the sheet.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerSheet(), [registerSheet]);

  // Subscribing only once keeps the latest of several sheets first in line for Back.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also calls this after an unmount, when `onClose` could close a newer sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableDynamicSizing={!isExpandable}
      snapPoints={isExpandable ? snapPoints : undefined}
      keyboardBlurBehavior="restore"
      topInset={insets.top + TOP_MARGIN}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_PLAYER_WIDTH) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: theme.colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: theme.colors.textMuted }]}
      onChange={(snapIndex) => snapIndex === 0 && onOpen?.()}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView key={contentKey} keyboardShouldPersistTaps="handled">
        {/* The sheet is drawn by its host, outside any category theme around this component. */}
        <ThemeContext value={theme}>
          <View
            // Fabric would flatten this view, and drop its escape handler.
            collapsable={false}
            style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
            onAccessibilityEscape={onClose}
          >
            {children}
          </View>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  handle: { width: 44, opacity: 0.4 },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 4 },
});
