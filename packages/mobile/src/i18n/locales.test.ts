import { describe, expect, it } from "vitest";
import { en } from "./locales/en";
import { ja } from "./locales/ja";
import { vi } from "./locales/vi";

function strings(tree: object, prefix = ""): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : strings(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(locale: object) {
  return Object.fromEntries(
    strings(locale)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

describe.each([
  ["Japanese", ja],
  ["Vietnamese", vi],
])("%s", (_name, locale) => {
  it("has every English key and no other, with the same placeholders", () => {
    expect(placeholdersByKey(locale)).toEqual(placeholdersByKey(en));
  });

  it("leaves no phrase in English", () => {
    const english = new Map(strings(en));
    const copied = strings(locale).filter(
      ([key, text]) => text === english.get(key) && /[a-z] [a-z]/i.test(text),
    );
    expect(copied).toEqual([]);
  });
});

it("gives every English plural its singular", () => {
  const keys = strings(en).map(([key]) => key);
  const singulars = keys
    .filter((key) => key.endsWith("_other"))
    .map((key) => key.replace(/_other$/, "_one"));
  expect(keys).toEqual(expect.arrayContaining(singulars));
});
