import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "./Touchable";

/** A screen reader activates the library's backdrop by tapping its centre, which a sheet can cover. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { forceClose } = useBottomSheet();
  const closeSheet = (): void => forceClose();

  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      // The default role would nest two buttons.
      accessibilityRole={null}
    >
      <Touchable
        label="Close sheet"
        android_ripple={null}
        style={StyleSheet.absoluteFill}
        onAccessibilityTap={closeSheet}
        onAccessibilityEscape={closeSheet}
        onPress={closeSheet}
      />
    </BottomSheetBackdrop>
  );
}

// The library's background and handle are "adjustable" elements that a screen reader cannot adjust.
export function SheetBackground({ pointerEvents, style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents }]} />;
}

export function SheetHandle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}
