import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { ROW_GAP } from "@/components/ui/screen/ListScreen";
import { scrollStep } from "../lib/edgeScroll";
import { changeDrag, useDrag } from "../store/dragStore";

const FRAME_MS = 16;

function rowHeights<Row>(list: FlashListRef<Row>, rowCount: number): number[] {
  // The list counts the gap as part of every row but the last.
  return Array.from(
    { length: rowCount },
    (_, row) => (list.getLayout(row)?.height ?? 0) + (row === rowCount - 1 ? ROW_GAP : 0),
  );
}

/** During a drag, measures the list, and scrolls it while the finger is near its top or foot. */
export function useDragInList<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  rowCount: number,
): void {
  const isDragging = useDrag(({ drag }) => drag !== undefined);
  const { height } = useWindowDimensions();

  useEffect(() => {
    const list = listRef.current;
    if (!isDragging || !list) return undefined;
    const startOffset = list.getAbsoluteLastScrollOffset();

    const follow = (): void => {
      const offset = list.getAbsoluteLastScrollOffset();
      // Until a row has been drawn, its height is the list's guess.
      changeDrag({ heights: rowHeights(list, rowCount), scrolled: offset - startOffset });
      const { drag } = useDrag.getState();
      const step = drag ? scrollStep(drag.startY, drag.fingerY, height) : 0;
      if (step !== 0) list.scrollToOffset({ offset: offset + step, animated: false });
    };
    follow();
    const timer = setInterval(follow, FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging, height, listRef, rowCount]);
}
