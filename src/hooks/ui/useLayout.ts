import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_WIDE_LAYOUT_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";
import { MAX_CONTENT_TEXT_SCALE } from "@/src/theme/typography";

import { useTheme } from "./useTheme";

/** Below this width per unit of text scale, side-by-side text no longer fits. */
const MIN_REGULAR_LAYOUT_WIDTH = 300;
const MIN_WIDE_LAYOUT_HEIGHT = 500;
/** Per unit of text scale. */
const MIN_TALL_LAYOUT_HEIGHT = 760;

export type Layout = {
  /** The app's text size setting multiplied by the system's. */
  totalTextScale: number;
  /** True for large text on a small screen: stack what would sit side by side. */
  isCompact: boolean;
  /** True when an exercise has to shrink its parts to fit above its controls. */
  isShort: boolean;
  /** True on a tablet. */
  isWide: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const totalTextScale = Math.min(useTheme().textScale * fontScale, MAX_CONTENT_TEXT_SCALE);
  return {
    totalTextScale,
    isCompact: width / totalTextScale < MIN_REGULAR_LAYOUT_WIDTH,
    isShort: height / totalTextScale < MIN_TALL_LAYOUT_HEIGHT,
    isWide: width >= MIN_WIDE_LAYOUT_WIDTH && height >= MIN_WIDE_LAYOUT_HEIGHT,
  };
}

/** Counts the cells of `minCellWidth`, grown with the text size, that fit across a page. */
export function useColumnCount(minCellWidth: number, maxPageWidth: number): number {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const contentWidth = Math.min(safeWidth, maxPageWidth) - 2 * PAGE_MARGIN;
  return Math.max(1, Math.floor(contentWidth / (minCellWidth * useLayout().totalTextScale)));
}
