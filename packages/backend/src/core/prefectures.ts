import { type Names, type Point, straightMetres } from "@sorosoro/contract";
import PREFECTURES from "./prefectures.json" with { type: "json" };

// Each prefecture, in the order of its JIS X 0401 code, with the rough positions of enough of its
// towns that the nearest one tells which side of a border a place is on.
const TOWNS = PREFECTURES.flatMap(({ towns }, index) =>
  towns.split(" ").map((town) => {
    const [lat, lon] = town.split(",").map(Number);
    return { lat, lon, prefecture: index + 1 };
  }),
);

/** No part of Japan that has a bus is further than this from one of those towns. */
const OUTSIDE_JAPAN_M = 150_000;

export function prefectureNames(prefecture: number): Names {
  const { ja, en } = PREFECTURES[prefecture - 1];
  return { ja, en };
}

/** The code of `43`, `熊本県`, `熊本` or `Kumamoto`. */
export function parsePrefecture(text: string): number | undefined {
  const name = text.normalize("NFKC").trim().toLowerCase();
  const index = PREFECTURES.findIndex(
    ({ ja, en }, at) =>
      Number(name) === at + 1 || [ja, ja.slice(0, -1), en.toLowerCase()].includes(name),
  );
  return index < 0 ? undefined : index + 1;
}

/** For feeds whose catalogue names none. Within a few kilometres of a border it can be wrong. */
export function prefectureAt(point: Point): number | undefined {
  let nearest: number | undefined;
  let nearestMetres = OUTSIDE_JAPAN_M;
  for (const town of TOWNS) {
    const metres = straightMetres(point, town);
    if (metres < nearestMetres) [nearest, nearestMetres] = [town.prefecture, metres];
  }
  return nearest;
}
