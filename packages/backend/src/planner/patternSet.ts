import type { CallsByPole } from "./network";

const WORD_SIZE = 32;

export function wordOf(pattern: number): number {
  return pattern >> 5;
}

export function bitOf(pattern: number): number {
  return 1 << (pattern % WORD_SIZE);
}

/** A set of patterns, as bits. Listing or clearing it costs only as much as it holds. */
export class PatternSet {
  private readonly bits: Int32Array;
  private readonly wordsInUse: number[] = [];

  constructor(patternCount: number) {
    this.bits = new Int32Array(wordOf(patternCount) + 1);
  }

  /** Becomes the patterns that call at any of these poles. */
  setToCallingAt({ polePatternStart, polePatterns }: CallsByPole, poles: Int32Array): void {
    const { bits, wordsInUse } = this;
    for (const word of wordsInUse.splice(0)) bits[word] = 0;
    for (let index = 0; index < poles.length; index++) {
      const end = polePatternStart[poles[index] + 1];
      for (let pair = polePatternStart[poles[index]]; pair < end; pair += 2) {
        const word = polePatterns[pair];
        if (bits[word] === 0) wordsInUse.push(word);
        bits[word] |= polePatterns[pair + 1];
      }
    }
  }

  sharedWith(other: PatternSet): number[] {
    const patterns: number[] = [];
    for (const word of this.wordsInUse) {
      for (let left = this.bits[word] & other.bits[word]; left !== 0;) {
        const highest = WORD_SIZE - 1 - Math.clz32(left);
        patterns.push(word * WORD_SIZE + highest);
        left ^= 1 << highest;
      }
    }
    return patterns;
  }
}
