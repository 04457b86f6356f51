import { expect, it } from "vitest";
import { shownName } from "./shownName";

const names = { ja: "日本橋", kana: "にほんばし", en: "Nihombashi" };

it("speaks a Japanese name from its reading, and shows it once", () => {
  expect(shownName(names, "ja")).toEqual({ text: "日本橋", spoken: "にほんばし" });
  expect(shownName({ ja: "日本橋" }, "en")).toEqual({ text: "日本橋", spoken: "日本橋" });
});

it("gives a visitor both scripts, and English where there is no Vietnamese", () => {
  expect(shownName(names, "vi")).toEqual({ text: names.en, japanese: "日本橋", spoken: names.en });
});

it("makes do with a record's one name", () => {
  expect(shownName(undefined, "ja", "Shibuya")).toEqual({ text: "Shibuya", spoken: "Shibuya" });
});
