import { encodePolyline } from "@sorosoro/backend/core/polyline";
import type {
  Place,
  RideDetail,
  RouteOption,
  RoutesReply,
  RoutesRequest,
  StopTimetable,
} from "@sorosoro/contract";
import {
  at,
  byBus,
  byBusAndTrain,
  iso,
  MARKET,
  POLES,
} from "../../packages/mobile/test/routeOptions";
import { type App, expect } from "./app";

export * from "../../packages/mobile/test/routeOptions";

type Scene = Parameters<App["open"]>[0];

const LEAVE_BY = /^(Leave by|出発期限|Đi muộn nhất)/;

/** Every remark that a ride can carry, at once. */
export const EVENTFUL: RouteOption = {
  ...byBusAndTrain(
    at("8:17"),
    {
      from: { ...POLES.aoyama, bay: "51" },
      fareYen: 210,
      note: "学校休業日は運休",
      staysAboard: true,
      signalDriver: true,
      estimatedTimes: true,
      holidayUnconfirmed: true,
      live: { depart: iso("8:20"), scheduledDepart: iso("8:17"), scheduledArrive: iso("8:23") },
      alerts: [
        {
          title: { ja: "工事のため迂回", en: "Diversion for roadworks" },
          body: { ja: "南青山七丁目には停車しません。" },
          url: "https://operator.example/news",
        },
      ],
    },
    { fareYen: 220 },
  ),
  fareYen: 430,
  isLast: true,
};
EVENTFUL.legs[0].path = encodePolyline([
  { lat: 35.6603, lon: 139.7079 },
  { lat: 35.6593, lon: 139.7083 },
]);

export const NEXT_TRAIN = {
  lineNames: { ja: "大江戸線", en: "Oedo Line" },
  depart: iso("8:37"),
  arrive: iso("8:47"),
};

const NEARBY_STOPS: RoutesReply["stops"] = [
  { ...POLES.aoyama, distanceM: 400 },
  { names: { ja: "渋谷駅前", en: "Shibuya Sta." }, lat: 35.6588, lon: 139.7027, distanceM: 470 },
].map((stop) => ({ ...stop, id: stop.names.en, name: stop.names.en, operatorId: "toei" }));

export function rideDetails(option: RouteOption, next?: RideDetail["next"]) {
  const [bus, train] = option.legs.flatMap(({ rideId }) => rideId ?? []);
  const stops = [POLES.aoyama, POLES.nishiAzabu, POLES.roppongiStop].map((pole, index) => ({
    ...pole,
    time: iso(["8:17", "8:22", "8:26"][index]),
  }));
  const shape = encodePolyline([{ lat: 35.6582, lon: 139.715 }, ...stops.slice(1)]);
  const tunnel = encodePolyline([
    { lat: 35.6555, lon: 139.7375 },
    { lat: 35.6565, lon: 139.7555 },
  ]);
  return {
    rides: [
      { rideId: bus, stops, shape },
      { rideId: train, stops: [], shape: tunnel, next },
    ],
  };
}

/** 都01 at :02, :17 and :47 from 6:00 to 0:47, and a line that goes elsewhere at :30. */
export const TIMETABLE: StopTimetable = {
  names: POLES.aoyama.names,
  date: "2026-12-03",
  lines: [
    { lineNames: { ja: "都01" }, headsignNames: { ja: "新橋駅前", en: "Shimbashi" } },
    { lineNames: { ja: "学03" }, headsignNames: { ja: "広尾", en: "Hiroo" } },
  ].map((line) => ({ ...line, operatorNames: { ja: "都営バス", en: "Toei Bus" } })),
  departures: Array.from({ length: 19 }, (_, index) => index + 6).flatMap((hour) =>
    ["02", "17", "30", "47"].map((minute) => ({
      depart: hour < 24 ? iso(`${hour}:${minute}`) : iso(`0:${minute}`, "2026-12-04"),
      line: minute === "30" ? 1 : 0,
      goesThere: minute !== "30",
    })),
  ),
};

export const STATIONS: Place[] = [POLES.roppongi, POLES.tsukiji].map((station) => ({
  ...station,
  id: station.names.en,
  kind: "station",
  name: station.names.en,
  municipality: { ja: "東京都港区", en: "Minato, Tokyo" },
}));

/** Buses 6, 9 and 20 minutes after the clock starts, from a stop five minutes away. */
export const THREE_BUSES = [
  byBus(at("8:06"), at("8:30")),
  byBus(at("8:09"), at("8:33")),
  byBus(at("8:20"), at("8:44")),
];

/** Opens the app and repeats a recent search, from the current location to the market. */
export async function openResults(app: App, reply?: Partial<RoutesReply>, scene?: Scene) {
  if (reply) await app.api.answer("/routes", { coverage: "ok", ...reply });
  await app.open({ history: [{ destination: MARKET }], ...scene });
  await app.button(/Tsukiji Outer Market|つきじじょうがいしじょう/).click();
}

export async function openRoute(app: App, option: RouteOption, scene?: Scene) {
  await openResults(app, { options: [option], stops: NEARBY_STOPS }, scene);
  await rows(app).click();
  await expect(timeline(app).first()).toBeVisible();
}

export function rows(app: App) {
  return app.button(LEAVE_BY);
}

/** The listed buses' departures, top to bottom. A recycling list keeps no order in the page. */
export function listedBuses(app: App) {
  return expect.poll(() =>
    rows(app).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel?.match(/bus ([\d:]+)/)?.[1]),
    ),
  );
}

export function timeline(app: App) {
  return app.page.getByRole("listitem");
}

export function searches(app: App): RoutesRequest[] {
  return app.api.requests("/routes").map((request) => request.postDataJSON());
}

/** Taps a button and gives the link that it launches, without following it. */
export async function launchedLink(app: App, button: string) {
  const links = await app.page.evaluateHandle(() => {
    const opened: string[] = [];
    window.open = (url) => (opened.push(String(url)), null);
    return opened;
  });
  await app.button(button).click();
  await expect.poll(() => links.jsonValue()).toHaveLength(1);
  return new URL((await links.jsonValue())[0]);
}
