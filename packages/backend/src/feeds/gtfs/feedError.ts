/** Why a feed can't be loaded, in words for whoever has to mend it. */
export class FeedError extends Error {}

/** A fault that costs only what depends on one row. */
export class RowError extends FeedError {
  constructor(file: string, line: number, cause: string) {
    super(`${file} line ${line}: ${cause}`);
  }
}

/** A feed's own text, made safe to print and short enough to read. */
export function quote(text: string): string {
  return JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
}
