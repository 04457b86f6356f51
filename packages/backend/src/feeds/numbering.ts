/** Gives each distinct value an index, in the order in which they are met. */
export class Numbering<Value> {
  readonly values: Value[] = [];
  private readonly indexes = new Map<unknown, number>();

  indexOf(value: Value, key: unknown = value): number {
    const index = this.indexes.get(key);
    if (index !== undefined) return index;
    this.indexes.set(key, this.values.length);
    return this.values.push(value) - 1;
  }
}

/** Equal for arrays with equal contents, so that they can be keys of a map. */
export function contentKey({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString("latin1");
}
