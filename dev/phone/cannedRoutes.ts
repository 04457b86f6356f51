import {
  comfortOf,
  formatInstant,
  type Instant,
  type Leg,
  MARGIN_MIN,
  MINUTE_MS,
  type RouteOption,
} from "@sorosoro/contract";

const WALK_M = 400;
const WALK_MIN = 5;

interface Sketch {
  /** Minutes from now until the bus leaves a stop that is five minutes' walk away. */
  busInMin: number;
  rideMin?: number;
  /** Adds a train that leaves five minutes after the bus arrives. */
  train?: boolean;
}

/** An option with only the fields that every server must send. */
export function cannedOption(
  now: Instant,
  { busInMin, rideMin = 12, train = false }: Sketch,
): RouteOption {
  const at = (minutes: number): string => formatInstant(now + minutes * MINUTE_MS);
  const slackMin = busInMin - WALK_MIN;
  const offBus = busInMin + rideMin;
  const legs: Leg[] = [
    {
      mode: "walk",
      fromName: "Start",
      toName: "Aoyama Gakuin",
      depart: at(slackMin),
      arrive: at(busInMin),
      distanceM: WALK_M,
    },
    {
      mode: "bus",
      fromName: "Aoyama Gakuin",
      toName: "Roppongi Station",
      depart: at(busInMin),
      arrive: at(offBus),
      lineName: "S01",
      headsign: "Shimbashi",
      operatorName: "Sample Bus",
      stopCount: 4,
    },
  ];
  if (train) {
    legs.push({
      mode: "train",
      fromName: "Roppongi Station",
      toName: "Tsukiji Market Station",
      depart: at(offBus + 5),
      arrive: at(offBus + 14),
      lineName: "Loop Line",
      headsign: "Ryogoku",
      operatorName: "Sample Railway",
      stopCount: 5,
    });
  }
  return {
    id: `canned-${busInMin}-${rideMin}-${train}`,
    legs,
    walkToStopMin: WALK_MIN,
    leaveBy: at(slackMin),
    busDepart: at(busInMin),
    arrive: legs[legs.length - 1].arrive,
    slackMin,
    isTight: comfortOf(slackMin, MARGIN_MIN.default) === "tight",
    hasTrain: train,
  };
}
