/** What a look-up can demand of a key, as bits. They are stored, so none may change its value. */
export const Trait = {
  /** The key is a name from its beginning, or from one of its later words. */
  whole: 1,
  ending: 256,
  town: 2,
  station: 4,
  stop: 8,
  hospital: 16,
  school: 32,
  townHall: 64,
  airport: 128,
} as const;

/** The sorts of place that can be listed by area: "bệnh viện Kumamoto". */
export const LISTED_TRAITS: readonly number[] = [
  Trait.hospital,
  Trait.school,
  Trait.townHall,
  Trait.airport,
];

/** The key that every place with one of those traits has. No name gives it. */
export function traitKey(trait: number): string {
  return `#${trait}`;
}

/** A word for a sort of place, in the three languages. */
export interface PlaceWord {
  trait: number;
  /** How names end in it: in Japanese, and in romaji or English. */
  written: string[];
  spelt: string[];
  /** What else riders type for it, without diacritics. */
  others: string[];
}

function word(trait: number, written: string, spelt: string, others: string): PlaceWord {
  const list = (words: string): string[] => words.split(", ");
  return { trait, written: list(written), spelt: list(spelt), others: list(others) };
}

/** The first word with a trait is the general one, which stands for every place with that trait. */
export const PLACE_WORDS: readonly PlaceWord[] = [
  word(
    Trait.station,
    "駅",
    "eki, station, sta",
    "えき, 電停, 停留場, stn, train station, railway station, subway station, metro station, " +
      "tram stop, ga, nha ga, ga tau, ga tau dien, ga tau dien ngam, tram xe dien",
  ),
  word(
    Trait.stop,
    "バス停",
    "bus stop",
    "停留所, バス停留所, バスのりば, バス乗り場, ばすてい, basutei, stop, " +
      "tram, tram xe buyt, tram xe bus, tram buyt, ben xe buyt, diem dung, diem dung xe buyt",
  ),
  word(
    0,
    "バスターミナル, バスセンター",
    "basutaminaru, basusenta, bus terminal",
    "bus station, ben xe",
  ),
  word(
    Trait.hospital,
    "病院, 医療センター, 医院, 診療所, クリニック",
    "byoin, hospital, medical center, clinic",
    "びょういん, benh vien, bv, phong kham",
  ),
  word(
    Trait.airport,
    "空港, 国際空港",
    "kuko, airport, international airport",
    "くうこう, san bay, san bay quoc te, phi truong",
  ),
  word(
    Trait.townHall,
    "市役所, 区役所, 町役場, 村役場, 役所, 役場",
    "shiyakusho, kuyakusho, machiyakuba, yakuba, city hall, city office, ward office, town hall",
    "しやくしょ, くやくしょ, やくば, town office, village office, village hall, " +
      "toa thi chinh, toa thi chanh, van phong quan, uy ban, uy ban nhan dan, ubnd",
  ),
  word(
    Trait.townHall,
    "県庁, 都庁, 府庁",
    "kencho, tocho, prefectural office",
    "prefectural government, van phong tinh",
  ),
  word(Trait.school, "学校", "gakko, school", "がっこう, truong, truong hoc"),
  word(
    Trait.school,
    "小学校",
    "shogakko, elementary school",
    "primary school, tieu hoc, truong tieu hoc",
  ),
  word(
    Trait.school,
    "中学校",
    "chugakko, junior high school",
    "中学, middle school, truong thcs, truong trung hoc co so",
  ),
  word(
    Trait.school,
    "高校, 高等学校",
    "koko, kotogakko, high school",
    "truong thpt, truong trung hoc, truong trung hoc pho thong",
  ),
  word(
    Trait.school,
    "大学",
    "daigaku, university",
    "だいがく, univ, university of, college, dai hoc, truong dai hoc",
  ),
  word(
    0,
    "赤十字病院, 日赤病院",
    "sekijujibyoin, nissekibyoin, red cross hospital",
    "benh vien chu thap do",
  ),
  word(0, "大学病院, 大学医学部附属病院", "daigakubyoin, university hospital", "benh vien dai hoc"),
  word(
    0,
    "市民病院, 市立病院",
    "shiminbyoin, city hospital",
    "municipal hospital, benh vien thanh pho",
  ),
  word(0, "城", "jo, castle", "lau dai, thanh"),
  word(0, "公園", "koen, park", "cong vien"),
  word(0, "神社, 神宮", "jinja, jingu, shrine", "den, den tho"),
  word(0, "寺", "ji, dera, temple", "chua"),
  word(0, "郵便局", "yubinkyoku, post office", "buu dien"),
  word(0, "図書館", "toshokan, library", "thu vien"),
  word(0, "動物園", "dobutsuen, zoo", "so thu, vuon thu"),
  word(0, "タワー", "tawa, tower", "thap"),
  word(0, "博物館, 美術館", "hakubutsukan, bijutsukan, museum", "bao tang"),
  word(0, "水族館", "suizokukan, aquarium", "thuy cung"),
  word(0, "温泉", "onsen", "hot spring, hot springs, suoi nuoc nong"),
  word(0, "中華街", "chukagai, chinatown", "pho tau"),
  word(0, "湖", "ko, lake", "ho"),
  word(0, "山", "san, zan, yama", "mt, mount, nui"),
];
