import { splitGraphemes } from "unicode-segmenter/grapheme";

export const MAX_LABEL_LENGTH = 30;

// Hermes has no Intl.Segmenter.
function charactersOf(text: string): string[] {
  return [...splitGraphemes(text)];
}

/** One line with no space at either end, however it was typed or pasted. */
export function tidyLabel(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** As people count: a family emoji, or a letter with two accents, is one character. */
export function labelLength(text: string): number {
  return charactersOf(tidyLabel(text)).length;
}

export function labelProblem(text: string): "empty" | "tooLong" | undefined {
  const length = labelLength(text);
  if (length === 0) return "empty";
  return length > MAX_LABEL_LENGTH ? "tooLong" : undefined;
}

/** A place's name, cut to fit. */
export function suggestedLabel(name: string): string {
  return tidyLabel(charactersOf(tidyLabel(name)).slice(0, MAX_LABEL_LENGTH).join(""));
}
