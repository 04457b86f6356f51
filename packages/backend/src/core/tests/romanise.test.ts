import { expect, it } from "vitest";
import { romanise } from "../romanise";

it.each([
  ["しんばし", "Shimbashi"],
  ["トウキョウ", "Tokyo"],
  ["ｵｵﾃﾏﾁ", "Otemachi"],
  ["はっちょうぼり", "Hatchobori"],
  ["ろっぽんぎ", "Roppongi"],
  ["にいがた", "Niigata"],
  ["しんおおくぼ", "Shin-okubo"],
  ["まるのうち", "Marunouchi"],
  ["かつうら", "Katsuura"],
  ["さんのうちょう", "Sannocho"],
  ["うえのこうえん", "Ueno-koen"],
  ["ぎんざいっちょうめ", "Ginza-itchome"],
  ["くまもとえきまえ", "Kumamoto-ekimae"],
  ["まえばし", "Maebashi"],
  ["きた1じょう", "Kita 1-jo"],
  ["シティーファーム", "Shitifamu"],
  ["ほんまち（うき）", "Hommachi (Uki)"],
  ["くまもとじょう・しやくしょまえ", "Kumamotojo Shiyakusho-mae"],
  ["", ""],
])("romanises %s as %s", (kana, romaji) => {
  expect(romanise(kana)).toBe(romaji);
});
