import { encode } from "@googlemaps/polyline-codec";
import type { Stop } from "@sorosoro/contract";
import { expect, test } from "vitest";
import {
  at,
  byBusAndTrain,
  HOME,
  MARKET,
  POLES,
  withRequiredFieldsOnly,
} from "../../../../test/routeOptions";
import { journeyMap, mapWays } from "./journeyMap";

const option = byBusAndTrain(at("8:17"));

function answer(stops: Stop[] = []) {
  const reply = { coverage: "ok" as const, stops, options: [option] };
  return { reply, from: HOME, to: MARKET, isApproximate: false, searchedAt: at("8:03") };
}

test("a walk follows its path and a ride its shape; the rest are straight lines", () => {
  const [walk, ...rest] = option.legs;
  const withPath = { ...option, legs: [{ ...walk, path: encode([[35.66, 139.709]]) }, ...rest] };
  const shape = encode([
    [35.658, 139.72],
    [35.66, 139.725],
  ]);
  const ways = mapWays(withPath.legs, [{ rideId: rest[0].rideId!, stops: [], shape }]);

  expect(ways.map(({ mode, points }) => `${mode} ${points.length}`)).toEqual([
    "walk 3",
    "bus 4",
    "walk 2",
    "train 2",
    "walk 2",
  ]);
  expect(ways[0].points[1]).toEqual({ lat: 35.66, lon: 139.709 });
});

test("the stops to get on and off at are numbered, and framed with their walk", () => {
  const { steps } = journeyMap(answer(), option);

  expect(steps).toMatchObject([
    { mark: { number: 1 }, action: "board", names: POLES.aoyama.names },
    { mark: { number: 2 }, action: "alight", names: POLES.roppongiStop.names },
    { mark: { number: 3 }, action: "board", names: POLES.roppongi.names },
    { mark: { number: 4 }, action: "alight", names: POLES.tsukiji.names },
  ]);
  expect(steps[0].frame).toContainEqual({ lat: HOME.lat, lon: HOME.lon });
  expect(steps[3].frame).toContainEqual({ lat: MARKET.lat, lon: MARKET.lon });
});

test("a change at one stop has one number", () => {
  const { steps } = journeyMap(answer(), byBusAndTrain(at("8:17"), { to: POLES.roppongi }));
  expect(steps.map(({ action }) => action)).toEqual(["board", "board", "alight"]);
});

test("a numbered stop is not listed again among the nearby ones", () => {
  const stops = [POLES.aoyama, POLES.nishiAzabu].map((pole) => ({
    ...pole,
    id: pole.names.en,
    name: pole.names.en,
    operatorId: "toei",
  }));
  const { nearby } = journeyMap(answer(stops), option);
  expect(nearby.map(({ stop }) => stop.id)).toEqual(["Nishi-azabu"]);
});

test("legs without coordinates draw nothing", () => {
  const plain = withRequiredFieldsOnly(option);
  expect(mapWays(plain.legs, [])).toEqual([]);
  expect(journeyMap(answer(), plain).steps).toEqual([]);
});
