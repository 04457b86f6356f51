import { expect, it } from "vitest";
import { labelProblem, suggestedLabel, tidyLabel } from "./label";

it.each(["a", "𠮷", "葛\u{e0100}", "ệ".normalize("NFD"), "ｶﾞ", "👨‍👩‍👧‍👦", "🇻🇳"])(
  "counts %s as one character",
  (character) => {
    expect(labelProblem(` ${character.repeat(30)} `)).toBeUndefined();
    expect(labelProblem(character.repeat(31))).toBe("tooLong");
    expect(suggestedLabel(character.repeat(31))).toBe(character.repeat(30));
  },
);

it.each(["", "  ", "\u3000\n"])("takes %j for no label", (text) => {
  expect(labelProblem(text)).toBe("empty");
});

it("puts a pasted label on one line", () => {
  expect(tidyLabel(" Eye\n clinic\t")).toBe("Eye clinic");
});
