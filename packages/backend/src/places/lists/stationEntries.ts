import { type Point, straightMetres } from "@sorosoro/contract";
import { SAME_STOP_M } from "../../stops/sameStop";
import type { IndexEntry } from "../indexEntry";
import { inBrackets, nameKeys, withoutBrackets } from "../keys/nameKeys";
import { stationProminence } from "../ranking";
import { withoutStationWord } from "../stationNames";
import { stationEnglish } from "./stationEnglish";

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

/** 四ツ谷(四ッ谷) is only another railway's spelling, and （臨） marks a seasonal station. */
function shownName(name: string): string {
  const plain = withoutBrackets(name);
  const [bracketed = ""] = inBrackets(name);
  const isSpelling = nameKeys(bracketed).some((key) => nameKeys(plain).includes(key));
  return bracketed.length < 2 || isSpelling ? plain : name;
}

export function stationEntries(stations: readonly ListedStation[]): IndexEntry[] {
  const allNames = new Set(stations.map(({ name }) => name));
  const qualified = stations.filter(({ railway }) => railway);
  const hasNeighbour = (station: ListedStation): boolean =>
    qualified.some((other) => {
      const metres = other.name === station.name ? straightMetres(station, other) : Infinity;
      return metres > SAME_STOP_M && metres < NEIGHBOURS_M;
    });

  return stations.map((station) => {
    const { code, name, kana, lat, lon, address } = station;
    const lineCount = Math.max(station.lineCount, 1);
    const en = stationEnglish(name, kana, (other) => allNames.has(other));
    const names = withoutStationWord({ ja: shownName(name), kana, en });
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
