import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { LinePlayer } from "@/src/hooks/audio/useLinePlayer";
import { useLayout } from "@/src/hooks/ui/useLayout";

/** The part of the list's height that the word sheet does not cover. */
const HEIGHT_FRACTION_ABOVE_SHEET = 0.35;
/** Leaves the end of the previous line in view. */
const TOP_OFFSET = 96;
const MIN_TOP_OFFSET = 8;

type LineScrolling = {
  listRef: RefObject<FlashListRef<ReaderLine> | null>;
  scrollToInitialLine(): void;
};

function isLineInView(
  list: FlashListRef<ReaderLine>,
  index: number,
  heightFraction: number,
): boolean {
  const layout = list.getLayout(index);
  if (!layout) return false;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + layout.height <= heightFraction * list.getWindowSize().height;
}

/** Keeps the player's current line in view, and does not move a line that already is. */
export function useLineScrolling(
  { currentIndex }: LinePlayer,
  isSheetOpen: boolean,
): LineScrolling {
  const listRef = useRef<FlashListRef<ReaderLine>>(null);
  const isLoadedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const { isShort } = useLayout();

  function scrollToLine(index: number, animated: boolean): void {
    const list = listRef.current;
    if (!list || isLineInView(list, index, isSheetOpen ? HEIGHT_FRACTION_ABOVE_SHEET : 1)) return;
    // A `viewPosition` would hide the first row of a line that is taller than the list.
    const viewOffset = isSheetOpen || isShort ? -MIN_TOP_OFFSET : -TOP_OFFSET;
    void list.scrollToIndex({ index, animated, viewOffset });
  }

  const followLine = useEffectEvent((index: number) => {
    if (isLoadedRef.current) scrollToLine(index, !isMotionReduced);
  });
  useEffect(() => {
    // The list measures the line's action row during the next frame.
    const frame = requestAnimationFrame(() => followLine(currentIndex));
    return () => cancelAnimationFrame(frame);
  }, [currentIndex, isSheetOpen]);

  function scrollToInitialLine(): void {
    isLoadedRef.current = true;
    if (currentIndex > 0) scrollToLine(currentIndex, false);
  }

  return { listRef, scrollToInitialLine };
}
