import { expect, it } from "vitest";
import { chooseLanguage } from "./chooseLanguage";

it.each([
  ["vi", ["ja"], "vi"],
  ["system", ["ja", "en"], "ja"],
  ["system", ["ne", null, "vi", "en"], "vi"],
  ["system", ["fr"], "en"],
] as const)("%s on a phone set to %j is %s", (setting, device, expected) => {
  expect(chooseLanguage(setting, device)).toBe(expected);
});
