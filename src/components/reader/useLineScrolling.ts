import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { ReaderLine } from "@/src/domain/content/expressions";
import type { LinePlayer } from "@/src/hooks/useLinePlayer";

/** Leaves the end of the previous line in view. */
const CURRENT_LINE_VIEW_POSITION = 0.25;

type LineScrolling = {
  listRef: RefObject<FlashListRef<ReaderLine> | null>;
  scrollToInitialLine(): void;
};

function isLineInView(list: FlashListRef<ReaderLine>, index: number): boolean {
  const layout = list.getLayout(index);
  if (!layout) return false;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + layout.height <= list.getWindowSize().height;
}

/** Keeps the player's current line in view, and does not move a line that already is. */
export function useLineScrolling({ currentIndex }: LinePlayer): LineScrolling {
  const listRef = useRef<FlashListRef<ReaderLine>>(null);
  const isLoadedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  function scrollToLine(index: number, animated: boolean): void {
    const list = listRef.current;
    if (!list || isLineInView(list, index)) return;
    void list.scrollToIndex({ index, animated, viewPosition: CURRENT_LINE_VIEW_POSITION });
  }

  const followLine = useEffectEvent((index: number) => {
    if (isLoadedRef.current) scrollToLine(index, !isMotionReduced);
  });
  useEffect(() => {
    // The list measures the line's action row during the next frame.
    const frame = requestAnimationFrame(() => followLine(currentIndex));
    return () => cancelAnimationFrame(frame);
  }, [currentIndex]);

  function scrollToInitialLine(): void {
    isLoadedRef.current = true;
    if (currentIndex > 0) scrollToLine(currentIndex, false);
  }

  return { listRef, scrollToInitialLine };
}
