/** A copy with room for this many numbers, and for half as many again. */
export function lengthened(numbers: Int32Array, length: number): Int32Array<ArrayBuffer> {
  const copy = new Int32Array(Math.ceil(1.5 * length));
  copy.set(numbers);
  return copy;
}
