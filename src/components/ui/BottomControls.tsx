import { type ReactNode, useState } from "react";
import { View, type ViewProps } from "react-native";

import { useToastClearance } from "@/src/hooks/ui/useToast";

/** A view at the bottom of a screen that a toast must not cover. Exclude the bottom inset from it. */
export function BottomControls(viewProps: Omit<ViewProps, "onLayout">): ReactNode {
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
