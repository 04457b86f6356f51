import { romanise, toHiragana } from "../../core/romanise";

// The station list has readings and no English. A visitor types what the sign says: Narita Airport
// and Tokyo Skytree, not Narita-kuko and Tokyosukaitsuri.

const LOANWORDS = new Map(
  `アート:Art アーケード:Arcade アイランド:Island アイル:Isle アリーナ:Arena イングリッシュ:English
   ウッディ:Woody オレンジ:Orange ガーデン:Garden ガーラ:GALA キャンパス:Campus クルーズ:Cruise
   グランド:Grand グランベリー:Grandberry グリーン:Green ケーブル:Cable ゲートウェイ:Gateway
   コスモスクエア:Cosmosquare ゴルフ:Golf サーキット:Circuit サウス:South サッカー:Soccer
   シーサイド:Seaside シティ:City スカイツリー:Skytree スキー:Ski スクウェア:Square スクエア:Square
   スクリーン:Screen スタジアム:Stadium ステーション:Station スペース:Space スポーツ:Sports
   センター:Center セントラル:Central ターミナル:Terminal タウン:Town ダム:Dam テニス:Tennis
   テレコム:Telecom テレポート:Teleport ディズニーシー:DisneySea ディズニーランド:Disneyland
   トレード:Trade ドーム:Dome ニュー:New ノース:North ハーバーランド:Harborland ハーモニー:Harmony
   ハイランド:Highland バス:Bus バルーン:Balloon パーク:Park ヒルズ:Hills ビーチ:Beach ビール:Beer
   ビジネス:Business ビッグ:Big サイト:Sight ファミリー:Family フェリー:Ferry フラワー:Flower
   フルーツ:Fruit プール:Pool プラーザ:Plaza プラザ:Plaza ベイサイド:Bayside ホール:Hall ホテル:Hotel
   ポート:Port マリン:Marine ミュージアム:Museum メディカル:Medical モール:Mall ユニバーサル:Universal
   ランド:Land リゾート:Resort レイクタウン:Laketown ロープウェイ:Ropeway ワールド:World`
    .split(/\s+/)
    .map((pair) => pair.split(":") as [string, string]),
);
const LOANWORD = new RegExp([...LOANWORDS.keys()].join("|"), "g");

const ORDINALS: Record<string, number> = { いち: 1, に: 2, さん: 3 };
const TERMINALS = /((?:・?だい(?:いち|に|さん))+)(?:たーみなる|びる)/g;

const PREFIXES: Record<string, string> = {
  新: "しん",
  東: "ひがし",
  西: "にし",
  南: "みなみ",
  北: "きた",
  上: "かみ",
  下: "しも",
};

function terminalsInEnglish(_: string, ordinals: string): string {
  const [, ...numbers] = ordinals.split(/・?だい/);
  return ` Terminal ${numbers.map((ordinal) => ORDINALS[ordinal]).join("/")}`;
}

/** `isStation` tells 新大阪, which is Shin-Osaka, from 新橋, which is Shimbashi. */
export function stationEnglish(
  ja: string,
  kana: string,
  isStation: (name: string) => boolean,
): string {
  const prefix = PREFIXES[ja[0]];
  if (prefix && ja.length > 2 && kana.startsWith(prefix) && isStation(ja.slice(1))) {
    return `${romanise(prefix)}-${stationEnglish(ja.slice(1), kana.slice(prefix.length), isStation)}`;
  }
  let words = kana
    .replace(/^じぇいあーる/, "JR ")
    .replace(/^しん(?=.+くうこう$)/, "New ")
    .replace(/こくさい(?=くうこう)/, " International ")
    .replace(/くうこう(?=$|[（だ])/, " Airport ")
    .replace(TERMINALS, terminalsInEnglish);
  for (const [loanword] of ja.matchAll(LOANWORD)) {
    words = words.replace(toHiragana(loanword), ` ${LOANWORDS.get(loanword)} `);
  }
  // The お of 尾 is a word, and lengthens nothing: Hiroo.
  return ja.endsWith("尾") && kana.endsWith("お")
    ? `${romanise(words.slice(0, -1))}o`
    : romanise(words);
}
