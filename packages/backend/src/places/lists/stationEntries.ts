import { type Point, straightMetres } from "@sorosoro/contract";
import { romanise } from "../../core/romanise";
import { SAME_STOP_M } from "../../stops/sameStop";
import type { IndexEntry } from "../indexEntry";
import { nameKeys, namesWithin, withoutBrackets } from "../keys/nameKeys";
import { stationProminence } from "../ranking";

export interface ListedStation extends Point {
  code: number;
  name: string;
  railway: string | null;
  kana: string;
  address: string;
  lineCount: number;
}

/** Stations of one name that are closer than this may well be in one municipality. */
const NEIGHBOURS_M = 2000;

const ORDINALS: Record<string, number> = { いち: 1, に: 2, さん: 3 };

/** The list has no English. Beyond the reading, it needs the words that a visitor lands on. */
function englishOf(kana: string): string {
  const words = kana
    .replace(/^じぇいあーる/, "JR ")
    .replace(/こくさいくうこう/, " International Airport ")
    .replace(/くうこう(?=$|[（だ])/, " Airport ")
    .replace(/((?:・?だい(?:いち|に|さん))+)(?:たーみなる|びる)/g, (_, ordinals: string) => {
      const numbers = ordinals
        .split(/・?だい/)
        .slice(1)
        .map((ordinal) => ORDINALS[ordinal]);
      return ` Terminal ${numbers.join("/")}`;
    });
  return romanise(words);
}

/** 四ツ谷(四ッ谷) is only another railway's spelling, and （臨） marks a seasonal station. */
function shownName(name: string): string {
  const plain = withoutBrackets(name);
  const [bracketed = ""] = namesWithin(name).slice(-1);
  const isSpelling = nameKeys(bracketed).some((key) => nameKeys(plain).includes(key));
  return !bracketed || isSpelling ? plain : name;
}

export function stationEntries(stations: readonly ListedStation[]): IndexEntry[] {
  const qualified = stations.filter(({ railway }) => railway);
  const hasNeighbour = (station: ListedStation): boolean =>
    qualified.some((other) => {
      const metres = other.name === station.name ? straightMetres(station, other) : Infinity;
      return metres > SAME_STOP_M && metres < NEIGHBOURS_M;
    });

  return stations.map((station) => {
    const { code, name, kana, lat, lon, address } = station;
    const lineCount = Math.max(station.lineCount, 1);
    const names = { ja: shownName(name), kana, en: englishOf(kana) };
    const railway =
      station.railway && station.railway !== "その他" && hasNeighbour(station)
        ? station.railway
        : undefined;
    return {
      record: { id: `station:${code}`, sort: "station", names, lat, lon, lineCount, railway },
      prominence: stationProminence(lineCount),
      address,
    };
  });
}
