import { z } from "zod";
import { tripId } from "../feeds/tripDetails";
import { callsAt } from "../planner/network";
import type { LiveTimes } from "../realtime/liveTimes";
import type { Timetable } from "../timetable/timetable";
import { poleAt, type TimedRide } from "./timedRide";

/** The end of the year 9999, past which a day can't be written as a date. */
const LAST_DAY = 2_932_896;

const id = z.string();
const rideKeySchema = z.tuple([
  z.int().min(0).max(LAST_DAY),
  id,
  id,
  id,
  z.int(),
  z.int().min(1),
  id,
]);

/** Made of the feed's own ids, so that every server, before and after a reload, reads it alike. */
export function rideIdOf({ run, board, alight }: TimedRide): string {
  const [{ pattern, trip, firstCall }] = run.trips;
  return JSON.stringify([
    run.serviceDay,
    run.course.feed.feedId,
    poleAt(run, board).id,
    poleAt(run, alight).id,
    board - firstCall,
    alight - board,
    tripId(pattern, trip),
  ]);
}

function readKey(rideId: string): z.infer<typeof rideKeySchema> | undefined {
  try {
    return rideKeySchema.parse(JSON.parse(rideId));
  } catch {
    return undefined;
  }
}

/** Every ride of so many hops from a pole, around one day. */
function* ridesFrom(
  timetable: Timetable,
  live: LiveTimes,
  pole: number,
  day: number,
  hops: number,
): Generator<TimedRide> {
  const { network } = timetable;
  const schedule = timetable.scheduleOn(day, live);
  for (const board of callsAt(network, pole)) {
    const alight = board + hops;
    if (!network.callBoards[board] || network.callPattern[alight] !== network.callPattern[board])
      continue;
    for (const run of schedule.runsThrough(board)) yield { schedule, run, board, alight };
  }
}

/** Nothing if the timetable no longer has the ride. */
export function findRide(
  timetable: Timetable,
  live: LiveTimes,
  rideId: string,
): TimedRide | undefined {
  const key = readKey(rideId);
  if (!key) return undefined;
  const [day, feedId, poleId, , , hops, wanted] = key;
  const feed = timetable.editions.find((one) => one.feedId === feedId && one.servicesOn(day));
  const index = feed?.edition.poles.findIndex((one) => one.id === poleId) ?? -1;
  if (!feed || index < 0) return undefined;
  const pole = timetable.poleNumbers.get(feed)![index];
  for (const ride of ridesFrom(timetable, live, pole, day, hops)) {
    const [{ pattern, trip }] = ride.run.trips;
    if (tripId(pattern, trip) === wanted && rideIdOf(ride) === rideId) return ride;
  }
  return undefined;
}
