import type { SampleNames, StopKey } from "./stops";

export const OPERATORS = {
  bus: {
    names: { ja: "見本バス（架空）", kana: "みほんばす", en: "Sample Bus (fictional)" },
    routeType: 3,
    fareYen: 210,
  },
  train: {
    names: { ja: "見本鉄道（架空）", kana: "みほんてつどう", en: "Sample Railway (fictional)" },
    routeType: 2,
    fareYen: 180,
  },
};

/** A line runs both ways, at even intervals round the clock. */
export interface SampleLine {
  operator: keyof typeof OPERATORS;
  names: SampleNames;
  /** The minute after midnight at which its first trip starts. */
  first: number;
  everyMin: number;
  /** Its stops in order, each with the minutes from the first. */
  calls: Partial<Record<StopKey, number>>;
  bays?: Partial<Record<StopKey, number>>;
}

function bus(number: string): Pick<SampleLine, "operator" | "names"> {
  const names = { ja: `見本${number}`, kana: `みほん${number}`, en: `Sample ${number}` };
  return { operator: "bus", names };
}

/**
 * Lines 1, 2 and 3 take turns to leave Shibuya, three minutes apart, and reach Tokyo Station by
 * train, by a change and directly. So that search shows all three, and a tight option, at any time.
 */
export const LINES: SampleLine[] = [
  {
    ...bus("1"),
    first: 3,
    everyMin: 9,
    calls: {
      shibuya: 0,
      minamiAoyama: 5,
      nishiAzabu: 8,
      roppongi: 11,
      tameike: 16,
      toranomon: 19,
      shimbashi: 22,
    },
    bays: { shibuya: 1, shimbashi: 1 },
  },
  {
    ...bus("2"),
    first: 6,
    everyMin: 9,
    calls: { shibuya: 0, omotesando: 5, gaiemmae: 8, aoyama: 11, akasaka: 15 },
    bays: { shibuya: 2, akasaka: 1 },
  },
  {
    ...bus("3"),
    first: 0,
    everyMin: 9,
    calls: {
      shibuya: 0,
      ebisu: 7,
      hiroo: 14,
      azabuJuban: 22,
      akabanebashi: 25,
      onarimon: 30,
      hibiya: 37,
      tokyo: 42,
    },
    bays: { shibuya: 3, tokyo: 1 },
  },
  {
    ...bus("4"),
    first: 2,
    everyMin: 12,
    calls: { shibuya: 0, harajuku: 6, kitaSando: 10, yoyogi: 13, shinjuku: 18 },
    bays: { shibuya: 4, shinjuku: 1 },
  },
  {
    ...bus("5"),
    first: 0,
    everyMin: 9,
    calls: { shinjuku: 0, gyoen: 5, yotsuya: 12, akasaka: 16, hibiya: 23, tokyo: 27 },
    bays: { shinjuku: 2, akasaka: 3, tokyo: 2 },
  },
  {
    ...bus("6"),
    first: 5,
    everyMin: 15,
    calls: { tokyo: 0, ginza: 6, tsukiji: 10, kachidoki: 15, toyosu: 24 },
    bays: { tokyo: 3 },
  },
  {
    ...bus("7"),
    first: 10,
    everyMin: 30,
    calls: { ebisu: 0, meguro: 8, gotanda: 14, shinagawa: 22 },
  },
  {
    operator: "train",
    names: { ja: "見本東線", kana: "みほんひがしせん", en: "Sample East Line" },
    first: 6,
    everyMin: 9,
    calls: {
      shinagawaRail: 0,
      shimbashiRail: 6,
      tokyoRail: 9,
      akihabaraRail: 13,
      uenoRail: 16,
      asakusaRail: 20,
      oshiageRail: 23,
    },
    bays: { shimbashiRail: 2, tokyoRail: 1, uenoRail: 1 },
  },
  {
    operator: "train",
    names: { ja: "見本北線", kana: "みほんきたせん", en: "Sample North Line" },
    first: 4,
    everyMin: 12,
    calls: { shinjukuRail: 0, takadanobabaRail: 4, ikebukuroRail: 8, sugamoRail: 13, uenoRail: 23 },
    bays: { shinjukuRail: 1, uenoRail: 2 },
  },
];
