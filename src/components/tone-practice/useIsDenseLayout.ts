import { useWindowDimensions } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";

/** Below this height per unit of text scale, a full-size prompt leaves no room for the choices. */
const MIN_REGULAR_LAYOUT_HEIGHT = 700;

export function useIsDenseLayout(): boolean {
  const { height } = useWindowDimensions();
  return height / useLayout().totalTextScale < MIN_REGULAR_LAYOUT_HEIGHT;
}
