import { placesQuerySchema } from "@sorosoro/contract";
import fc from "fast-check";

const PIECES = [
  ..."東京都 東京 熊本 熊本市 中央区 文京区 春日 渋谷 駅 バス停 病院 JR 線 大字 上る 々 ヶ ー っ しん ｼﾌﾞﾔ 𠮷".split(
    " ",
  ),
  ..."丁目 丁 番 番地 号 の 条 一 十 二十 百 千 万 〇 0 1 16 ２１ ① ½ ٣ 99999999999999999999 〒 112-8555".split(
    " ",
  ),
  ..."tokyo kasuga -ku city chome station ga bệnh viện japan F ōh n' constructor __proto__".split(
    " ",
  ),
  ..." 　,-−()%_\\'\"$\0\n\ud800\u0301\u3099\ufdfa\u{10ffff}",
];

/** Anything that passes for a query: scraps of real ones in any order, among any other characters. */
export const anyQuery = fc
  .array(
    fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...PIECES) },
      fc.string({ unit: "binary", maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 40, size: "max" },
  )
  .map((pieces) => pieces.join(""))
  .filter((q) => placesQuerySchema.safeParse({ q }).success);
