import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/src/hooks/useLayout";
import { useRequiredContext } from "@/src/hooks/useRequiredContext";
import { ThemeContext, useTheme } from "@/src/hooks/useTheme";
import { MAX_PLAYER_WIDTH } from "@/src/theme/metrics";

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

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      accessibilityHint="Returns to the screen behind"
    />
  );
}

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
    modalRef.current?.present();
    return registerSheet();
  }, [registerSheet]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!isExpandable}
      snapPoints={isExpandable ? snapPoints : undefined}
      keyboardBlurBehavior="restore"
      topInset={insets.top + TOP_MARGIN}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_PLAYER_WIDTH) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: theme.colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: theme.colors.textMuted }]}
      onChange={(snapIndex) => snapIndex === 0 && onOpen?.()}
      onDismiss={onClose}
    >
      <BottomSheetScrollView key={contentKey} keyboardShouldPersistTaps="handled">
        {/* The sheet is drawn by its host, outside any category theme around this component. */}
        <ThemeContext value={theme}>
          <View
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
  background: { borderRadius: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  handle: { width: 44, opacity: 0.4 },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 4 },
});
