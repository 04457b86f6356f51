import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { scrollStep } from "../lib/edgeScroll";
import { changeDrag, useDrag } from "../store/dragStore";

const FRAME_MS = 16;

/** Scrolls the list while a row is held near the top or the foot of the screen. */
export function useEdgeScroll<Row>(list: RefObject<FlashListRef<Row> | null>): void {
  const isDragging = useDrag(({ drag }) => drag !== undefined);
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (!isDragging) return undefined;
    const offset = (): number => list.current?.getAbsoluteLastScrollOffset() ?? 0;
    const startOffset = offset();
    const timer = setInterval(() => {
      const { drag } = useDrag.getState();
      // Read back, since the list stops at its ends.
      changeDrag({ scrolled: offset() - startOffset });
      const step = drag ? scrollStep(drag.startY, drag.fingerY, height) : 0;
      if (step !== 0) list.current?.scrollToOffset({ offset: offset() + step, animated: false });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging, height, list]);
}
