import { create } from "zustand";
import { withinList } from "../lib/dropIndex";

interface Drag {
  from: number;
  /** Of every row, with the gap under it. */
  heights: readonly number[];
  /** Where on the screen the finger came down, and where it is. */
  startY: number;
  fingerY: number;
  /** How far the list has scrolled under it. */
  scrolled: number;
}

/** Outside the list's own state, so that a moving finger redraws only the rows that move. */
export const useDrag = create<{ drag?: Drag }>(() => ({}));

export function changeDrag(change: Partial<Drag>): void {
  useDrag.setState(({ drag }) => ({ drag: drag && { ...drag, ...change } }));
}

/** How far down the list the row has gone. */
export function draggedBy({ from, heights, startY, fingerY, scrolled }: Drag): number {
  return withinList(heights, from, fingerY - startY + scrolled);
}
