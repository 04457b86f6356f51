import { expect, test } from "vitest";
import { parsePrefecture, prefectureAt, prefectureNames } from "../prefectures";

test.each(["43", "４３", " kumamoto", "熊本", "熊本県"])("%j is Kumamoto", (text) => {
  expect(prefectureNames(parsePrefecture(text))).toEqual({ ja: "熊本県", en: "Kumamoto" });
});

test.each(["", "0", "48", "4.5", "Kyushu"])("%j is no prefecture", (text) => {
  expect(parsePrefecture(text)).toBeUndefined();
});

test("a position tells its prefecture, or none abroad", () => {
  expect(prefectureAt({ lat: 35.659, lon: 139.7 })).toBe(13);
  expect(prefectureAt({ lat: 37.57, lon: 126.98 })).toBeUndefined();
});
