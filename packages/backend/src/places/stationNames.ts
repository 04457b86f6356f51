import type { Names } from "@sorosoro/contract";

/** Some feeds call a station 渋谷駅 and others 渋谷. */
export function withoutStationWord({ ja, kana, en, vi }: Names): Names {
  // "Kumamoto Station" is the whole name of the tram stop 熊本駅前.
  if (ja.endsWith("駅前")) return { ja, kana, en, vi };
  return {
    ja: ja.replace(/(?<=.)駅$/, ""),
    kana: ja.endsWith("駅") ? kana?.replace(/(?<=.)えき$/, "") : kana,
    en: en?.replace(
      ja.endsWith("駅") ? /(?<=.)(?:[ -]?eki| station| sta\.?)$/i : / sta(?:tion|\.)?$/i,
      "",
    ),
    vi: vi?.replace(/^ga /i, ""),
  };
}

/** Puts the word after the name proper: 押上駅（スカイツリー前）. */
function withWord(name: string, word: string): string {
  return name.replace(/(?<=\S)(?=\s*[(（〈<])|$/, word);
}

/** Names that read as a station's out of context: 渋谷駅, Shibuya Station, Ga Shibuya. */
export function withStationWord({ ja, kana, en, vi = en }: Names): Names {
  // Only a tram stop is named after the station that it stands at.
  const words = /駅(?:前|[東西南北]口?)$/.test(ja)
    ? { ja: "電停", kana: "でんてい", en: " Tram Stop", vi: "Trạm xe điện" }
    : { ja: "駅", kana: "えき", en: " Station", vi: "Ga" };
  return {
    ja: withWord(ja, words.ja),
    kana: kana && withWord(kana, words.kana),
    en: en && withWord(en, words.en),
    vi: vi && `${words.vi} ${vi}`,
  };
}
