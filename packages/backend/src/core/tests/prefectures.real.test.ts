import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { realDataPath } from "../../../test/realData";
import { prefectureAt } from "../prefectures";

test("nineteen in twenty open stations are placed in their own prefecture", () => {
  const list = readFileSync(realDataPath("data/places/station-database/station.csv"));
  const stations = parse(list, { columns: true }).filter(({ closed }) => closed === "0");
  const right = stations.filter(
    ({ lat, lng, prefecture }) =>
      prefectureAt({ lat: Number(lat), lon: Number(lng) }) === Number(prefecture),
  );
  expect(right.length / stations.length).toBeGreaterThan(0.95);
});
