import { number2kanji } from "@geolonia/japanese-numeral";
import fc from "fast-check";
import { expect, it } from "vitest";
import { toKatakana, toRomaji } from "wanakana";
import { romanise } from "../../core/romanise";
import { soundKey } from "../keys/soundKey";
import { writtenKey } from "../keys/writtenKey";
import { createGazetteer } from "../query/gazetteer";
import { parseQuery } from "../query/parseQuery";
import { anyQuery } from "./anyQuery";

const part = (ja, stem, suffix) => ({ ja, stem, suffix });
const gazetteer = createGazetteer([
  { code: 13105, parts: [part("東京都", "Tokyo", "to"), part("文京区", "Bunkyo", "ku")] },
  { code: 13102, parts: [part("東京都", "Tokyo", "to"), part("中央区", "Chuo", "ku")] },
  {
    code: 43101,
    parts: [
      part("熊本県", "Kumamoto", "ken"),
      part("熊本市", "Kumamoto", "shi"),
      part("中央区", "Chuo", "ku"),
    ],
  },
]);

const exactKeys = (query) =>
  parseQuery(query, gazetteer)
    .asTyped.filter(({ prefix }) => !prefix)
    .flatMap(({ keys }) => keys);

it("turns any text into a bounded number of look-ups that hold only letters and numbers", () => {
  fc.assert(
    fc.property(anyQuery, (query) => {
      const { asTyped, misspelt, inPart } = parseQuery(query, gazetteer);
      const probes = [...asTyped, ...misspelt(), ...inPart()];
      const keys = probes.flatMap((probe) => probe.keys);
      expect(probes.length).toBeLessThan(300);
      expect(keys.length).toBeLessThan(8000);
      expect(keys.filter((key) => !/^#?[\p{L}\p{N}]+$/u.test(key))).toEqual([]);
      const patterns = probes.flatMap((probe) => probe.patterns ?? []);
      expect(patterns.filter((one) => !/^[\p{L}\p{N}]+_[\p{L}\p{N}]*$/u.test(one))).toEqual([]);
      const numbers = probes.flatMap(({ house = [], score }) => [...house, score]);
      expect(numbers.every(Number.isSafeInteger)).toBe(true);
    }),
    {
      seed: 7,
      numRuns: 700,
      examples: [["東京 ".repeat(33)], ["1-".repeat(50)], ["十".repeat(100)], ["一二".repeat(50)]],
    },
  );
});

const KUNREI = { shi: "si", chi: "ti", tsu: "tu", fu: "hu", ji: "zi", sh: "sy", ch: "ty", j: "zy" };
const SYLLABLES =
  "か し ち つ ふ じ ば ま ぱ の や わ ほん しん とう きょう じゅう しゃ ちょ おお はっち ろっぽ にい".split(
    " ",
  );
const reading = fc
  .array(fc.constantFrom(...SYLLABLES), { minLength: 2, maxLength: 5 })
  .map((all) => all.join(""));

it("finds a reading by every usual spelling of it", () => {
  fc.assert(
    fc.property(reading, (kana) => {
      const keyed = toRomaji(kana);
      const spellings = [
        toKatakana(kana),
        romanise(kana),
        keyed.toUpperCase(),
        keyed.replace(/o[ou]/g, "ō").replaceAll("uu", "ū"),
        keyed.replace(/[sc]hi?|tsu|fu|ji?/g, (hepburn) => KUNREI[hepburn]),
      ];
      for (const spelling of spellings)
        expect(exactKeys(spelling), spelling).toContain(soundKey(kana));
    }),
    { seed: 7, numRuns: 300 },
  );
});

it("finds a reading with any one letter wrong", () => {
  const letter = fc.constantFrom(..."abcdefghijklmnopqrstuvwxyz");
  fc.assert(
    fc.property(reading, fc.nat(), letter, (kana, position, wrong) => {
      const letters = Array.from(toRomaji(kana).replaceAll("'", ""));
      const typed = letters.with(position % letters.length, wrong).join("");
      const guesses = parseQuery(typed, gazetteer)
        .misspelt()
        .flatMap(({ keys }) => keys);
      expect(guesses.includes(soundKey(kana)), typed).toBe(true);
    }),
    { seed: 7, numRuns: 200 },
  );
});

it("reads the same chōme and house from every way of writing an address", () => {
  const number = fc.integer({ min: 1, max: 99 });
  const fullWidth = (text) =>
    text.replace(/[\d-]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(
      number,
      number,
      number,
      fc.constantFrom("", " 第2中央ビル3階", "ハイツ101"),
      (chome, block, house, building) => {
        const [c, b, h] = [chome, block, house].map(number2kanji);
        const wanted = [writtenKey(`春日${c}丁目`), soundKey(`Kasuga ${chome}-chome`)];
        for (const address of [
          `〒112-0003 東京都文京区春日${chome}-${block}-${house}${building}`,
          fullWidth(`文京区春日${chome}丁目${block}-${house}${building}`),
          `文京区 春日${c}丁目${b}番${h}号${building}`,
          `文京区春日${c}丁目${block}番地の${house}${building}`,
          `${chome}-${block}-${house} Kasuga, Bunkyo-ku, Tokyo 112-0003, Japan`,
          `Kasuga ${chome}-chome ${block}-${house}, Bunkyo City`,
        ]) {
          const found = parseQuery(address, gazetteer).asTyped.filter(
            ({ keys, area }) =>
              String(area) === "13105" && keys.some((key) => wanted.includes(key)),
          );
          expect([...new Set(found.map((probe) => String(probe.house)))], address).toEqual([
            `${block},${house}`,
          ]);
        }
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});
