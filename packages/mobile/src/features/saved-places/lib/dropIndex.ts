/** Where a row lands when dragged: past each neighbour that it has covered half of. */
export function dropIndex(heights: readonly number[], from: number, dragged: number): number {
  const step = Math.sign(dragged);
  let index = from;
  let left = Math.abs(dragged);
  while (step !== 0 && left > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    left -= heights[index];
  }
  return index;
}

/** Which way a row moves to make room for one dragged from `from` to `to`: -1 up, 1 down. */
export function makesWay(index: number, from: number, to: number): -1 | 0 | 1 {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** A drag, cut short where the row would leave the list. */
export function withinList(heights: readonly number[], from: number, dragged: number): number {
  const [above, below] = [heights.slice(0, from), heights.slice(from + 1)].map((rows) =>
    rows.reduce((sum, height) => sum + height, 0),
  );
  return Math.min(below, Math.max(-above, dragged));
}
