import { formatDay, type StopTimetable } from "@sorosoro/contract";
import { Numbering } from "../feeds/numbering";
import type { Network } from "../planner/network";
import { poleAt, signsAt, type TimedRide } from "../rides/timedRide";
import { scheduledDeparture } from "../timetable/timedRun";
import { departuresBeside } from "./samePole";

/** The scheduled departures of a ride's service day, at the pole where it is boarded. */
export function stopTimetable(network: Network, ride: TimedRide): StopTimetable {
  const { serviceDay, holidayUnconfirmed } = ride.run;
  const lines = new Numbering<StopTimetable["lines"][number]>();

  const departures = departuresBeside(network, ride)
    .filter(({ run }) => run.serviceDay === serviceDay)
    .map((one) => ({ ...one, time: scheduledDeparture(one.run.trips[0], one.board) }))
    .sort((a, b) => a.time - b.time)
    .map(({ run, board, alight, time }) => {
      const signs = signsAt(run, board);
      const line = lines.indexOf(signs, JSON.stringify(signs));
      return { depart: ride.schedule.format(time), line, goesThere: alight !== undefined };
    });

  const { names, bay } = poleAt(ride.run, ride.board);
  const date = formatDay(serviceDay);
  return {
    names,
    bay,
    date,
    holidayUnconfirmed: holidayUnconfirmed || undefined,
    lines: lines.values,
    departures,
  };
}
