/** Sets of millions of numbers, at a tenth of a `Set`'s memory and without its limit on size. */

type Numbers = Int32Array | Float64Array;

export const NONE = -1;

/** Sorts `values` in place, and returns each value once. */
export function sortedOnce<Values extends Numbers>(values: Values): Values {
  values.sort();
  let count = 0;
  for (let i = 0; i < values.length; i++) {
    if (i === 0 || values[i] !== values[count - 1]) values[count++] = values[i];
  }
  return values.slice(0, count) as Values;
}

export function indexIn(sorted: Numbers, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] === value) return middle;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return NONE;
}
