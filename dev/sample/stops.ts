import type { Point } from "@sorosoro/contract";

export interface SampleNames {
  ja: string;
  kana: string;
  en: string;
}

export interface Spot extends Point {
  names: SampleNames;
}

export function spot(ja: string, kana: string, en: string, lat: number, lon: number): Spot {
  return { names: { ja, kana, en }, lat, lon };
}

/** Real places in central Tokyo. Nothing that calls at them here is real. */
export const STOPS = {
  shibuya: spot("渋谷駅前", "しぶやえきまえ", "Shibuya Station", 35.6589, 139.7026),
  minamiAoyama: spot("南青山", "みなみあおやま", "Minami-Aoyama", 35.6595, 139.7167),
  nishiAzabu: spot("西麻布", "にしあざぶ", "Nishi-Azabu", 35.6598, 139.7237),
  roppongi: spot("六本木駅前", "ろっぽんぎえきまえ", "Roppongi Station", 35.6625, 139.7307),
  tameike: spot("溜池", "ためいけ", "Tameike", 35.6708, 139.7425),
  toranomon: spot("虎ノ門", "とらのもん", "Toranomon", 35.6702, 139.7499),
  shimbashi: spot("新橋駅前", "しんばしえきまえ", "Shimbashi Station", 35.667, 139.7585),
  omotesando: spot("表参道", "おもてさんどう", "Omotesando", 35.6653, 139.7123),
  gaiemmae: spot("外苑前", "がいえんまえ", "Gaiemmae", 35.6705, 139.7179),
  aoyama: spot("青山一丁目", "あおやまいっちょうめ", "Aoyama-itchome", 35.6728, 139.7241),
  akasaka: spot("赤坂見附", "あかさかみつけ", "Akasaka-mitsuke", 35.6778, 139.7364),
  ebisu: spot("恵比寿駅前", "えびすえきまえ", "Ebisu Station", 35.6473, 139.709),
  hiroo: spot("広尾", "ひろお", "Hiroo", 35.6507, 139.7222),
  azabuJuban: spot("麻布十番", "あざぶじゅうばん", "Azabu-juban", 35.6547, 139.7371),
  akabanebashi: spot("赤羽橋", "あかばねばし", "Akabanebashi", 35.655, 139.7437),
  onarimon: spot("御成門", "おなりもん", "Onarimon", 35.6609, 139.7514),
  hibiya: spot("日比谷", "ひびや", "Hibiya", 35.6748, 139.7596),
  tokyo: spot("東京駅前", "とうきょうえきまえ", "Tokyo Station", 35.6803, 139.7652),
  harajuku: spot("原宿駅前", "はらじゅくえきまえ", "Harajuku Station", 35.6698, 139.7028),
  kitaSando: spot("北参道", "きたさんどう", "Kita-sando", 35.6785, 139.7055),
  yoyogi: spot("代々木駅前", "よよぎえきまえ", "Yoyogi Station", 35.6831, 139.7015),
  shinjuku: spot("新宿駅前", "しんじゅくえきまえ", "Shinjuku Station", 35.6905, 139.699),
  gyoen: spot("新宿御苑前", "しんじゅくぎょえんまえ", "Shinjuku-gyoemmae", 35.6886, 139.7107),
  yotsuya: spot("四ツ谷駅前", "よつやえきまえ", "Yotsuya Station", 35.6857, 139.7295),
  ginza: spot("銀座四丁目", "ぎんざよんちょうめ", "Ginza 4-chome", 35.6712, 139.765),
  tsukiji: spot("築地", "つきじ", "Tsukiji", 35.6668, 139.7706),
  kachidoki: spot("勝どき", "かちどき", "Kachidoki", 35.6589, 139.7771),
  toyosu: spot("豊洲駅前", "とよすえきまえ", "Toyosu Station", 35.6549, 139.7962),
  meguro: spot("目黒駅前", "めぐろえきまえ", "Meguro Station", 35.634, 139.7164),
  gotanda: spot("五反田駅前", "ごたんだえきまえ", "Gotanda Station", 35.6264, 139.7243),
  shinagawa: spot("品川駅前", "しながわえきまえ", "Shinagawa Station", 35.6287, 139.7372),

  shinagawaRail: spot("品川", "しながわ", "Shinagawa", 35.6285, 139.7388),
  shimbashiRail: spot("新橋", "しんばし", "Shimbashi", 35.6664, 139.7583),
  tokyoRail: spot("東京", "とうきょう", "Tokyo", 35.6812, 139.7671),
  akihabaraRail: spot("秋葉原", "あきはばら", "Akihabara", 35.6984, 139.7731),
  uenoRail: spot("上野", "うえの", "Ueno", 35.7138, 139.7773),
  asakusaRail: spot("浅草", "あさくさ", "Asakusa", 35.7108, 139.7977),
  oshiageRail: spot("押上", "おしあげ", "Oshiage", 35.7104, 139.8133),
  shinjukuRail: spot("新宿", "しんじゅく", "Shinjuku", 35.6896, 139.7006),
  takadanobabaRail: spot("高田馬場", "たかだのばば", "Takadanobaba", 35.7127, 139.7037),
  ikebukuroRail: spot("池袋", "いけぶくろ", "Ikebukuro", 35.7295, 139.7109),
  sugamoRail: spot("巣鴨", "すがも", "Sugamo", 35.7334, 139.7393),
} satisfies Record<string, Spot>;

export type StopKey = keyof typeof STOPS;
