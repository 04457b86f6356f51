import {
  formatInstant,
  type Instant,
  type Leg,
  type LegEnd,
  MINUTE_MS,
  type Place,
  type RouteOption,
} from "@sorosoro/contract";

/** A time in Japan, on Thursday 3 December 2026 unless a date is given. */
export function at(clock: string, date = "2026-12-03"): Instant {
  return Date.parse(`${date}T${clock.replace(/^\d:/, "0$&")}+09:00`);
}

export function iso(clock: string, date?: string): string {
  return formatInstant(at(clock, date));
}

function pole(ja: string, kana: string, en: string, lat: number, lon: number) {
  return { names: { ja, kana, en }, lat, lon };
}

export const POLES = {
  aoyama: pole("青山学院前", "あおやまがくいんまえ", "Aoyama Gakuin", 35.65925, 139.70935),
  nishiAzabu: pole("西麻布", "にしあざぶ", "Nishi-azabu", 35.65975, 139.72355),
  roppongiStop: pole("六本木駅前", "ろっぽんぎえきまえ", "Roppongi Sta.", 35.66255, 139.73105),
  roppongi: pole("六本木", "ろっぽんぎ", "Roppongi", 35.66345, 139.73195),
  tsukiji: pole("築地市場", "つきじしじょう", "Tsukijishijo", 35.66487, 139.76691),
};

export const HOME: Place = {
  id: "home",
  kind: "address",
  name: "Shibuya 2-chome",
  ...pole("渋谷二丁目", "しぶやにちょうめ", "Shibuya 2-chome", 35.660123456, 139.706387654),
};

export const MARKET: Place = {
  id: "market",
  kind: "address",
  name: "Tsukiji Outer Market",
  ...pole("築地場外市場", "つきじじょうがいしじょう", "Tsukiji Outer Market", 35.66549, 139.76871),
};

function leg(mode: Leg["mode"], from: LegEnd, to: LegEnd, depart: Instant, arrive: Instant): Leg {
  return {
    mode,
    fromName: from.names?.en ?? "Origin",
    toName: to.names?.en ?? "Destination",
    from,
    to,
    depart: formatInstant(depart),
    arrive: formatInstant(arrive),
  };
}

function walk(from: LegEnd, to: LegEnd, depart: Instant, minutes: number): Leg {
  return {
    ...leg("walk", from, to, depart, depart + minutes * MINUTE_MS),
    distanceM: minutes * 80,
    alongStreets: true,
  };
}

function walkAndBus(depart: Instant, arrive: Instant, bus: Partial<Leg>): Leg[] {
  return [
    walk({ lat: HOME.lat, lon: HOME.lon }, POLES.aoyama, depart - 5 * MINUTE_MS, 5),
    {
      ...leg("bus", POLES.aoyama, POLES.roppongiStop, depart, arrive),
      rideId: `bus-${depart}`,
      lineName: "都01",
      lineNames: { ja: "都01" },
      headsign: "Shimbashi",
      headsignNames: { ja: "新橋駅前", kana: "しんばしえきまえ", en: "Shimbashi" },
      operatorName: "Toei Bus",
      operatorNames: { ja: "都営バス", en: "Toei Bus" },
      stopCount: 2,
      stopBefore: POLES.nishiAzabu.names,
      ...bus,
    },
  ];
}

function optionOf(legs: Leg[]): RouteOption {
  const arrive = legs[legs.length - 1].arrive;
  return {
    id: `${legs[1].depart}-${arrive}`,
    legs,
    walkToStopMin: 5,
    leaveBy: legs[0].depart,
    busDepart: legs[1].depart,
    arrive,
    // The app works slack out from its own clock, so the server's view of it is left at odds.
    slackMin: 99,
    isTight: false,
    hasTrain: legs.some(({ mode }) => mode === "train"),
  };
}

const DOOR = { lat: MARKET.lat, lon: MARKET.lon };

/** A 400 m walk, one bus, and two minutes to the door. */
export function byBus(depart: Instant, arrive: Instant, bus: Partial<Leg> = {}): RouteOption {
  const alight = arrive - 2 * MINUTE_MS;
  return optionOf([...walkAndBus(depart, alight, bus), walk(POLES.roppongiStop, DOOR, alight, 2)]);
}

/** Nine minutes by bus, and a train five minutes after it arrives: 27 minutes to the door. */
export function byBusAndTrain(
  depart: Instant,
  bus: Partial<Leg> = {},
  train: Partial<Leg> = {},
): RouteOption {
  const after = (minutes: number) => depart + minutes * MINUTE_MS;
  return optionOf([
    ...walkAndBus(depart, after(9), bus),
    walk(POLES.roppongiStop, POLES.roppongi, after(9), 2),
    {
      ...leg("train", POLES.roppongi, POLES.tsukiji, after(14), after(24)),
      rideId: `train-${depart}`,
      lineName: "Oedo Line",
      lineNames: { ja: "大江戸線", en: "Oedo Line" },
      headsign: "Ryogoku",
      headsignNames: { ja: "両国", kana: "りょうごく", en: "Ryogoku" },
      operatorName: "Toei Subway",
      operatorNames: { ja: "都営地下鉄", en: "Toei Subway" },
      stopCount: 5,
      ...train,
    },
    walk(POLES.tsukiji, DOOR, after(24), 3),
  ]);
}

/** The same option from a server that sends only the required fields. */
export function withRequiredFieldsOnly(option: RouteOption): RouteOption {
  const legs = option.legs.map((full) => {
    const { mode, fromName, toName, depart, arrive, distanceM } = full;
    const { lineName, headsign, operatorName, stopCount } = full;
    const ride = { lineName, headsign, operatorName, stopCount };
    return { mode, fromName, toName, depart, arrive, distanceM, ...ride };
  });
  return { ...option, legs };
}
