import { create } from "zustand";

interface Drag {
  from: number;
  /** Of every row, with the gap under it. */
  heights: readonly number[];
  /** How far the finger has gone down. */
  distance: number;
}

/** Outside the list's own state, so that a moving finger redraws only the rows that move. */
export const useDrag = create<{ drag?: Drag }>(() => ({}));
